import account from './en/account.json';
import audit from './en/audit.json';
import checkIn from './en/check-in.json';
import common from './en/common.json';
import events from './en/events.json';
import family from './en/family.json';
import groups from './en/groups.json';
import home from './en/home.json';
import imports from './en/imports.json';
import inbox from './en/inbox.json';
import members from './en/members.json';
import onboarding from './en/onboarding.json';
import participants from './en/participants.json';
import pickup from './en/pickup.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import volunteers from './en/volunteers.json';

export const en = {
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
