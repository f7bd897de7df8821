import { ADMIN_ROLES, ALL_ROLES } from '@kinlatch/domain/entities/membership';
import { GroupEditScreen } from '../../screens/groups/GroupEditScreen';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';
import { EmergencyContactEditScreen } from '../../screens/participants/EmergencyContactEditScreen';
import { GuardianEditScreen } from '../../screens/participants/GuardianEditScreen';
import { ParticipantDetailScreen } from '../../screens/participants/ParticipantDetailScreen';
import { ParticipantEditScreen } from '../../screens/participants/ParticipantEditScreen';
import type { RouteTable } from '../route-table';

export const participantsRoutes: RouteTable = {
  ParticipantDetail: { component: ParticipantDetailScreen, access: ALL_ROLES },
  ParticipantEdit: { component: ParticipantEditScreen, access: ALL_ROLES },
  GuardianEdit: { component: GuardianEditScreen, access: ADMIN_ROLES },
  EmergencyContactEdit: { component: EmergencyContactEditScreen, access: ALL_ROLES },
  Groups: { component: GroupsScreen, access: ADMIN_ROLES },
  GroupEdit: { component: GroupEditScreen, access: ADMIN_ROLES },
};
