import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/buttons/Button';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Stack } from '../../components/layout/Stack';
import type { QueryState } from '../../hooks/query-state';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { selectOrganisation } from '../../services/auth/sign-in';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SPACING } from '../../themes/tokens';
import { QueryView } from '../shared/QueryView';

/** Shown the first time that an organisation is opened on this phone. Later starts use the stored session. */
export function SessionLoadingView({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { top } = useSafeAreaInsets();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="55%" height={32} />
      <SkeletonBlock height={210} radius={RADII.card} />
      <SkeletonBlock height={72} radius={RADII.card} />
      <SkeletonBlock height={72} radius={RADII.card} />
    </Skeleton>
  );
  return (
    <Stack isFlexible style={[useStyles().container, { paddingTop: top + SPACING.gap }]}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
      {query.error && (
        <Button
          variant="neutral"
          label={t('account.more.switchOrganisation')}
          onPress={() => selectOrganisation(services, null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 56,
    backgroundColor: colors.background,
  },
}));
