import type { Participant } from '@kinlatch/domain/entities/participant';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import { useSession } from './useSession';

/** The participants whose guardian the user is, whatever the user's role. Available offline. */
export function useOwnChildren(): QueryState<Participant[]> {
  const { userId } = useSession();
  return useCollection(
    'participants',
    { where: [['guardianUserIds', 'array-contains', userId]] },
    { storageName: 'ownChildren' },
  );
}
