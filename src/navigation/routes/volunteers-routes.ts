import { ADMIN_ROLES, STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import { InviteMemberScreen } from '../../screens/members/InviteMemberScreen';
import { MemberDetailScreen } from '../../screens/members/MemberDetailScreen';
import { MembersScreen } from '../../screens/members/MembersScreen';
import { DutyDetailScreen } from '../../screens/volunteers/DutyDetailScreen';
import { DutyEditScreen } from '../../screens/volunteers/DutyEditScreen';
import { DutySuggestionsScreen } from '../../screens/volunteers/DutySuggestionsScreen';
import { MyDutiesScreen } from '../../screens/volunteers/MyDutiesScreen';
import { TeamDetailScreen } from '../../screens/volunteers/TeamDetailScreen';
import { TeamEditScreen } from '../../screens/volunteers/TeamEditScreen';
import { VolunteerDetailScreen } from '../../screens/volunteers/VolunteerDetailScreen';
import { VolunteersScreen } from '../../screens/volunteers/VolunteersScreen';
import type { RouteTable } from '../route-table';

export const volunteersRoutes: RouteTable = {
  Members: { component: MembersScreen, access: ADMIN_ROLES },
  MemberDetail: { component: MemberDetailScreen, access: ADMIN_ROLES },
  InviteMember: { component: InviteMemberScreen, access: ADMIN_ROLES },
  Volunteers: { component: VolunteersScreen, access: ADMIN_ROLES },
  VolunteerDetail: { component: VolunteerDetailScreen, access: ADMIN_ROLES },
  TeamDetail: { component: TeamDetailScreen, access: ADMIN_ROLES },
  TeamEdit: { component: TeamEditScreen, access: ADMIN_ROLES },
  DutyEdit: { component: DutyEditScreen, access: ADMIN_ROLES },
  DutySuggestions: { component: DutySuggestionsScreen, access: ADMIN_ROLES },
  DutyDetail: { component: DutyDetailScreen, access: STAFF_ROLES },
  MyDuties: { component: MyDutiesScreen, access: STAFF_ROLES },
};
