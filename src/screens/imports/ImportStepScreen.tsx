import type { ReactElement } from 'react';
import { Screen, type ScreenFrameProps } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';

const STEP_COUNT = 3;

interface ImportStepScreenProps extends Pick<ScreenFrameProps, 'children' | 'footer' | 'layout'> {
  step: number;
}

export function ImportStepScreen({
  step,
  children,
  ...frame
}: ImportStepScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...frame}
      title={t('imports.title')}
      subtitle={t('imports.step', { step, total: STEP_COUNT })}
      backIcon="close"
    >
      <OfflineBanner message={t('imports.offline')} />
      {children}
    </Screen>
  );
}
