export type InboxRoutes = {
  Inbox: undefined;
  Announcement: { announcementId: string };
  NewAnnouncement: undefined;
};
