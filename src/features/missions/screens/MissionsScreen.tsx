import { useQueryClient } from '@tanstack/react-query';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  QueryState,
  Row,
  Screen,
  Skeleton,
  SkeletonList,
  Text,
} from '../../../components';
import { radius } from '../../../constants/theme';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { useSyncNow } from '../../devices';
import { MissionSections } from '../components/MissionSections';
import { MissionsHeader } from '../components/MissionsHeader';
import { StreakCard } from '../components/StreakCard';
import { useMissionBoard } from '../hooks/useMissionBoard';
import type { MissionBoard } from '../utils/periods';

const skeleton = (
  <>
    <Card>
      <Skeleton width={140} height={24} />
      <Row justify="space-around">
        {Array.from({ length: 7 }, (_, index) => (
          <Skeleton key={index} width={28} height={28} radius={radius.pill} />
        ))}
      </Row>
      <Skeleton height={14} />
    </Card>
    <Skeleton width={80} height={20} />
    <SkeletonList rowCount={3} />
  </>
);

function MissionsContent({ board }: { board: MissionBoard }): ReactElement {
  const { t } = useTranslation('missions');
  if (board.items.length === 0) {
    return <EmptyState icon={Target} title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <StreakCard streak={board.streak} today={board.date} />
      <MissionSections missions={board.items} />
      <Text variant="caption" color="muted" align="center">
        {t('safetyNote')}
      </Text>
    </>
  );
}

export function MissionsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const query = useMissionBoard();
  const syncNow = useSyncNow();

  return (
    <Screen
      testID="missions-screen"
      header={<MissionsHeader showOfflineBanner={query.data !== undefined} />}
      showOfflineBanner={false}
      onRefresh={() => Promise.all([syncNow(), invalidateRoots(queryClient, ['missions', 'me'])])}
    >
      <QueryState query={query} skeleton={skeleton}>
        {board => <MissionsContent board={board} />}
      </QueryState>
    </Screen>
  );
}
