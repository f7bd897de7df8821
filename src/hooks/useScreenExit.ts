import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back after a request, unless the user left while it was running. */
export function useScreenExit(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
