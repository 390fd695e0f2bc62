import type { ReactElement } from 'react';
import { FAKE_POSITIONS } from '../../standIns/FakeLocation';
import { ActionButton, ControlGroup, type ControlProps } from './parts';

const OPTIONS = [
  { label: 'Seoul', position: FAKE_POSITIONS.seoul },
  { label: 'Busan', position: FAKE_POSITIONS.busan },
  { label: 'Jeju', position: FAKE_POSITIONS.jeju },
  { label: 'No position fix', position: null },
];

export function LocationControls({ standIns }: ControlProps): ReactElement {
  return (
    <ControlGroup title="Location">
      {OPTIONS.map(({ label, position }) => (
        <ActionButton
          key={label}
          label={label}
          onClick={() => {
            standIns.location.position = position;
            return 'Press the location button on the station map.';
          }}
        />
      ))}
    </ControlGroup>
  );
}
