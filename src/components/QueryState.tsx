import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/** The part of a react-query result that selects a state. */
export interface QuerySnapshot<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is any; otherwise the offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
