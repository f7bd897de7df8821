import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/create-i18n';
import { ToastProvider } from '../feedback/ToastProvider';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

const i18n = createI18n('en');

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ToastProvider>
          <OverlayHost>{children}</OverlayHost>
        </ToastProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

it('closes the top sheet on Android back, after the sheet below has rendered again', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const closeTopSheet = jest.fn();
  const renderSheets = () => (
    <>
      <Sheet title="Bottom" onClose={jest.fn()} />
      <Sheet title="Top" onClose={closeTopSheet} />
    </>
  );
  render(renderSheets(), { wrapper: Providers }).rerender(renderSheets());

  const [, newestListener] = addEventListener.mock.lastCall;
  newestListener();

  expect(closeTopSheet).toHaveBeenCalled();
});
