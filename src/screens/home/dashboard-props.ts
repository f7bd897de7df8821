import type { LocalAttendances } from '../../hooks/useLocalAttendances';
import type { Roster } from '../../hooks/useRoster';

/** The data of Home's sections: the roster's participants, and its attendances with the queue applied. */
export type DashboardProps = Pick<Roster, 'participants' | 'participantsById'> & LocalAttendances;
