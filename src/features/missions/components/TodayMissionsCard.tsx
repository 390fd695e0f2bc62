import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, SectionHeader, Text } from '../../../components';
import { MISSION_KIND_STYLES } from '../../../constants/catalog';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionBoard } from '../hooks/useMissionBoard';
import { useMissionProgress } from '../hooks/useMissionTaps';
import type { Mission } from '../utils/periods';
import { ClaimButton, MissionAction } from './MissionActions';
import { MissionIcon } from './MissionIcon';
import { MissionLayout } from './MissionLayout';

const MAX_ROW_COUNT = 4;

function MissionRowContent({ mission }: { mission: Mission }): ReactElement {
  const { t } = useTranslation('missions');
  const title = useFormatters().localized(mission.title);
  const progress = useMissionProgress(mission);
  const { kind, target } = mission;
  const action =
    mission.status === 'completed' ? (
      <ClaimButton mission={mission} />
    ) : (
      <MissionAction mission={mission} progress={progress} />
    );

  return (
    <MissionLayout
      testID={`today-mission-${kind}`}
      icon={<MissionIcon mission={mission} progress={progress} />}
      action={action}
    >
      <Row justify="space-between" align="baseline" gap={0} wrap style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {mission.status === 'open' && (
          <Text variant="caption" color="muted">
            {t('progress', { progress, target })}
          </Text>
        )}
      </Row>
      <ProgressBar
        value={progress}
        max={target}
        tone={MISSION_KIND_STYLES[kind].tone}
        accessibilityLabel={title}
      />
    </MissionLayout>
  );
}

const MissionRow = memo(MissionRowContent);

/** Shows the board that `GET /home` stored, so it sends no request of its own. */
export function TodayMissionsCard(): ReactElement | null {
  const { t } = useTranslation(['missions', 'common']);
  const navigation = useNavigation();
  const board = useMissionBoard({ enabled: false }).data;
  const missions = board?.items.filter(item => item.isCurrent && item.period === 'daily') ?? [];

  if (missions.length === 0) {
    return null;
  }
  return (
    <Card testID="today-missions">
      <SectionHeader
        title={t('todayTitle')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Missions' }),
        }}
      />
      {missions.slice(0, MAX_ROW_COUNT).map(mission => (
        <MissionRow key={mission.id} mission={mission} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 6 },
  title: { flexShrink: 1, marginRight: spacing.xs },
});
