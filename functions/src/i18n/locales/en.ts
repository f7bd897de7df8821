import attendance from './en/attendance.json';
import common from './en/common.json';
import events from './en/events.json';
import family from './en/family.json';
import imports from './en/imports.json';
import members from './en/members.json';
import notifications from './en/notifications.json';
import pickup from './en/pickup.json';
import reports from './en/reports.json';
import volunteers from './en/volunteers.json';

export const en = {
  attendance,
  common,
  events,
  family,
  imports,
  members,
  notifications,
  pickup,
  reports,
  volunteers,
};
