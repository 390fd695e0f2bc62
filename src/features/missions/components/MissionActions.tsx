import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Row, showToast, type ButtonProps } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useClaimMission } from '../hooks/useClaimMission';
import { useAddGlass, useRecordTap } from '../hooks/useMissionTaps';
import type { Mission } from '../utils/periods';

interface ActionProps {
  mission: Mission;
}

/** Names the mission for screen readers, because several buttons have the same label. */
function MissionButton({ mission, ...props }: ActionProps & ButtonProps): ReactElement {
  const { t } = useTranslation('missions');
  const title = useFormatters().localized(mission.title);
  return (
    <Button
      size="small"
      variant="secondary"
      accessibilityLabel={t('actionLabel', { action: props.label, title })}
      {...props}
    />
  );
}

function GlassButton({ mission }: ActionProps): ReactElement {
  const { t } = useTranslation('missions');
  const addGlass = useAddGlass();
  return <MissionButton mission={mission} label={t('addGlass')} onPress={addGlass} repeatable />;
}

function CheckInButton({ mission }: ActionProps): ReactElement {
  const { t } = useTranslation('missions');
  const recordTap = useRecordTap();
  return (
    <MissionButton mission={mission} label={t('checkIn')} onPress={() => recordTap(mission.id)} />
  );
}

export function ClaimButton({ mission }: ActionProps): ReactElement {
  const { t } = useTranslation('missions');
  const format = useFormatters();
  const isOnline = useIsOnline();
  const claim = useClaimMission(mission);
  return (
    <MissionButton
      mission={mission}
      variant="primary"
      label={t('claim', { points: format.points(mission.points) })}
      loading={claim.isPending}
      onPress={() => (isOnline ? claim.mutate() : showToast({ message: t('claimOffline') }))}
    />
  );
}

export function ClaimedPill(): ReactElement {
  const { t } = useTranslation('missions');
  return (
    <Row>
      <Pill tone="success" icon={Check} label={t('claimed')} />
    </Row>
  );
}

/** The next thing to do for a mission, or its status when there is nothing to do. */
export function MissionAction({
  mission,
  progress,
}: ActionProps & { progress: number }): ReactElement | null {
  const { t } = useTranslation('missions');
  // Glasses past the target still count for other water missions.
  if (mission.kind === 'water' && mission.isCurrent) {
    return <GlassButton mission={mission} />;
  }
  if (mission.status === 'completed') {
    return <ClaimButton mission={mission} />;
  }
  if (mission.status === 'claimed') {
    return <ClaimedPill />;
  }
  if (progress >= mission.target) {
    return (
      <Row>
        <Pill icon={Clock} label={t('syncing')} />
      </Row>
    );
  }
  return mission.kind === 'custom' ? <CheckInButton mission={mission} /> : null;
}
