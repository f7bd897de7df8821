import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import type { QueryState } from '../../hooks/query-state';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from './ErrorBanner';

interface QueryViewProps<Data> {
  query: QueryState<Data | null>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline, error and not-found states of a query, and `children` once it has data. */
export function QueryView<Data>({
  query: { data, error, retry },
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (data === null) {
    return (
      <EmptyState
        illustration="search"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    );
  }
  if (data === undefined && !isOnline) {
    return (
      <EmptyState
        illustration="cloud"
        title={t('common.offline.title')}
        message={t('common.offline.loadsLater')}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={isOnline ? error : undefined} onRetry={retry} />
      {data === undefined ? !error && skeleton : children(data)}
    </>
  );
}
