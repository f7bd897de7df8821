import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the participant list, filtered to `groupId`. */
export function useParticipantsLink(): (groupId: string) => void {
  const { navigate } = useNavigation();
  return groupId =>
    navigate('Tabs', { screen: 'ParticipantsTab', params: { groupId } }, { pop: true });
}
