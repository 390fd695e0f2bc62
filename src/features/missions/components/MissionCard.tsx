import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Text } from '../../../components';
import { MISSION_KIND_STYLES } from '../../../constants/catalog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionProgress } from '../hooks/useMissionTaps';
import type { Mission } from '../utils/periods';
import { ClaimButton, ClaimedPill, MissionAction } from './MissionActions';
import { MissionIcon } from './MissionIcon';
import { MissionLayout } from './MissionLayout';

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
      <MissionLayout
        icon={<MissionIcon mission={mission} progress={progress} />}
        progressBar={
          isCurrent && (
            <ProgressBar
              value={progress}
              max={target}
              tone={MISSION_KIND_STYLES[kind].tone}
              accessibilityLabel={title}
            />
          )
        }
        action={<MissionAction mission={mission} progress={progress} />}
      >
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="muted">
          {isCurrent ? t('progress', { progress, target }) : periodText}
          {' · '}
          <Text variant="label" color="points">
            {format.points(mission.points)}
          </Text>
        </Text>
      </MissionLayout>
      {hasGlassButton && status === 'completed' && <ClaimButton mission={mission} />}
      {hasGlassButton && status === 'claimed' && <ClaimedPill />}
    </Card>
  );
}

export const MissionCard = memo(MissionCardContent);
