import { useSyncExternalStore, type ReactElement } from 'react';
import { ActionButton, ControlGroup, type ControlProps } from './parts';

const MAX_LISTED_COUNT = 3;

export function NotificationControls({ standIns: { notifications } }: ControlProps): ReactElement {
  const displayed = useSyncExternalStore(
    listener => notifications.subscribe(listener),
    () => notifications.displayed,
  );

  return (
    <ControlGroup title="Notifications">
      {displayed.length === 0 && <p className="hint">The app’s notifications appear here.</p>}
      {displayed.slice(-MAX_LISTED_COUNT).map(notification => (
        <div className="control-row" key={notification.id}>
          <div>
            <p>{notification.title}</p>
            <p className="hint">{notification.body}</p>
          </div>
          <ActionButton label="Open" onClick={() => notifications.press(notification)} />
        </div>
      ))}
    </ControlGroup>
  );
}
