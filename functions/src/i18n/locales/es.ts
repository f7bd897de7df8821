import attendance from './es/attendance.json';
import common from './es/common.json';
import events from './es/events.json';
import family from './es/family.json';
import imports from './es/imports.json';
import members from './es/members.json';
import notifications from './es/notifications.json';
import pickup from './es/pickup.json';
import reports from './es/reports.json';
import volunteers from './es/volunteers.json';

export const es = {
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
