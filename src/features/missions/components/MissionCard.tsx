import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Text } from '../../../components';
import { MISSION_KIND_STYLES } from '../../../constants/catalog';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionProgress } from '../hooks/useMissionTaps';
import type { Mission } from '../utils/periods';
import { ClaimButton, ClaimedPill, MissionAction } from './MissionActions';
import { MissionIcon } from './MissionIcon';

function MissionCardContent({ mission }: { mission: Mission }): ReactElement {
  const { t } = useTranslation('missions');
  const format = useFormatters();
  const progress = useMissionProgress(mission);
  const { kind, target, status, isCurrent } = mission;
  const title = format.localized(mission.title);
  const startDate = format.weekdayDate(mission.periodStart);
  const periodText = mission.period === 'weekly' ? t('weekOf', { date: startDate }) : startDate;
  // "+1 glass" keeps its position, so that a run of taps never lands on another control.
  const hasGlassButton = kind === 'water' && isCurrent;

  return (
    <Card testID={`mission-${kind}`}>
      <Row gap={spacing.md} justify="flex-end" wrap>
        <MissionIcon mission={mission} progress={progress} />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="muted">
            {isCurrent ? t('progress', { progress, target }) : periodText}
            {' · '}
            <Text variant="label" color="points">
              {format.points(mission.points)}
            </Text>
          </Text>
        </View>
        <MissionAction mission={mission} progress={progress} />
      </Row>
      {isCurrent && (
        <ProgressBar
          value={progress}
          max={target}
          tone={MISSION_KIND_STYLES[kind].tone}
          accessibilityLabel={title}
        />
      )}
      {hasGlassButton && status === 'completed' && <ClaimButton mission={mission} />}
      {hasGlassButton && status === 'claimed' && (
        <Row>
          <ClaimedPill />
        </Row>
      )}
    </Card>
  );
}

export const MissionCard = memo(MissionCardContent);

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 96 } });
