import { type ReactElement, useMemo } from 'react';
import { Screen, type ScreenFrameProps } from '../../components/layout/Screen';
import { useSession } from '../../hooks/useSession';
import { createTheme, ThemeContext } from '../../themes/theme';
import { useFullBrightness } from './useFullBrightness';

interface PassFrameProps extends Pick<ScreenFrameProps, 'title' | 'headerRight' | 'children'> {
  showsQrCode: boolean;
}

/** A screen in the brand colour. It uses the light theme in dark mode too, since a scanner needs a white ticket. */
export function PassFrame({ showsQrCode, ...screenProps }: PassFrameProps): ReactElement {
  const { brandColor } = useSession().organisation;
  const theme = useMemo(() => createTheme(brandColor, false), [brandColor]);
  useFullBrightness(showsQrCode);
  return (
    <ThemeContext value={theme}>
      <Screen {...screenProps} background="primary" headerColor="white" backIcon="close" />
    </ThemeContext>
  );
}
