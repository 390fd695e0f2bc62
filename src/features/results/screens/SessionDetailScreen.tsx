import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
  Text,
} from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { AdviceNotice } from '../components/AdviceNotice';
import { DeleteSessionButton } from '../components/DeleteSessionButton';
import { FileList } from '../components/FileList';
import { ReadingCard } from '../components/ReadingCard';
import { useSession } from '../hooks/useSessions';
import { groupReadings } from '../utils/readings';

function SessionSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="30%" height={14} />
        <Skeleton width="50%" height={36} />
        <Skeleton height={8} />
        <Skeleton height={44} radius={radius.md} />
        <Skeleton height={176} radius={radius.md} />
      </Card>
      <SkeletonList rowCount={2} />
    </>
  );
}

function SessionContent({ session }: { session: Schemas['MeasurementSession'] }): ReactElement {
  const { t } = useTranslation('results');
  return (
    <>
      <AdviceNotice advice={session.advice} />
      {groupReadings(session.items).map((reading, index) => (
        <ReadingCard
          key={`${session.id}-${reading.kind}`}
          reading={reading}
          measuredAt={session.measuredAt}
          isInitiallyExpanded={index === 0}
        />
      ))}
      {session.files.length > 0 && <FileList session={session} />}
      <Text variant="caption" color="muted" style={styles.footnote}>
        {t('detail.footnote')}
      </Text>
    </>
  );
}

export function SessionDetailScreen(): ReactElement {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const queryClient = useQueryClient();
  const { sessionId } = useRoute<RootScreenProps<'SessionDetail'>['route']>().params;
  const query = useSession(sessionId);
  const session = query.data;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={<StackHeader title={t('detail.title')} />}>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          errorCode={query.error?.code}
        />
      </Screen>
    );
  }
  return (
    <Screen
      testID="session-detail-screen"
      showOfflineBanner={query.data !== undefined}
      onRefresh={() => Promise.all([query.refetch(), invalidateRoots(queryClient, ['trends'])])}
      header={
        <StackHeader
          title={session ? format.dateTime(session.measuredAt) : t('detail.title')}
          subtitle={session && (session.stationName ?? t(`sources.${session.source}`))}
          actions={session && <DeleteSessionButton key={sessionId} sessionId={sessionId} />}
        />
      }
    >
      <QueryState query={query} skeleton={<SessionSkeleton />}>
        {data => <SessionContent session={data} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.lg } });
