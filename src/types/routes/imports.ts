export type ImportsRoutes = {
  RosterImport: undefined;
};
