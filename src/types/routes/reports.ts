export type ReportsRoutes = {
  Reports: undefined;
  AuditLog: undefined;
};
