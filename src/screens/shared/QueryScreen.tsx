import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import type { QueryState } from '../../hooks/query-state';
import { QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  title?: string;
  query: QueryState<Data | null>;
  /** Returns a whole Screen. */
  children: (data: Data) => ReactElement;
}

/** For a screen whose header, footer or form values depend on data: it shows the query's states until the data is there. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  return query.data === undefined || query.data === null ? (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    children(query.data)
  );
}
