import account from './es/account.json';
import audit from './es/audit.json';
import checkIn from './es/check-in.json';
import common from './es/common.json';
import events from './es/events.json';
import family from './es/family.json';
import groups from './es/groups.json';
import home from './es/home.json';
import imports from './es/imports.json';
import inbox from './es/inbox.json';
import members from './es/members.json';
import onboarding from './es/onboarding.json';
import participants from './es/participants.json';
import pickup from './es/pickup.json';
import reports from './es/reports.json';
import settings from './es/settings.json';
import volunteers from './es/volunteers.json';

export const es = {
  account,
  audit,
  checkIn,
  common,
  events,
  family,
  groups,
  home,
  imports,
  inbox,
  members,
  onboarding,
  participants,
  pickup,
  reports,
  settings,
  volunteers,
};
