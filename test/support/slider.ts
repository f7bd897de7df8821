import { act, fireEvent, screen } from '@testing-library/react-native';

/** Confirms a ConfirmationSlider through its accessibility action. */
export async function activateSlider(name) {
  const slider = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  });
}
