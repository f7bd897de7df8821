import { type ReactElement, useMemo } from 'react';
import { Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/media/Avatar';
import { useTranslation } from '../../i18n/use-translation';
import { createTheme, ThemeContext } from '../../themes/theme';
import { BrandSample } from './BrandSample';

interface BrandPreviewProps {
  name: string;
  brandColor: string;
  logoUri: string | null;
}

/** Unsaved branding in the light and the dark theme, side by side. */
export function BrandPreview({ name, brandColor, logoUri }: BrandPreviewProps): ReactElement {
  const { t } = useTranslation();
  const lightTheme = useMemo(() => createTheme(brandColor, false), [brandColor]);
  const darkTheme = useMemo(() => createTheme(brandColor, true), [brandColor]);
  const { primary } = lightTheme.colors;
  const sample = (
    <BrandSample
      name={name}
      logo={<Avatar name={name} photoUri={logoUri} shape="square" size={36} darkFill={primary} />}
    />
  );
  return (
    <Row accessible role="img" aria-label={t('settings.branding.preview', { name, brandColor })}>
      <ThemeContext value={lightTheme}>{sample}</ThemeContext>
      <ThemeContext value={darkTheme}>{sample}</ThemeContext>
    </Row>
  );
}
