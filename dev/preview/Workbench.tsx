import { useEffect, useState, type ReactElement } from 'react';
import { ControlsPanel } from './controls/ControlsPanel';
import { APP_CREATED_EVENT, type PreviewHandle } from './previewHandle';

/** The app in a phone frame, beside the controls of its stand-ins. */
export function Workbench(): ReactElement {
  const [app, setApp] = useState<{ handle: PreviewHandle; loadCount: number }>();

  useEffect(() => {
    const handleCreated = ({ detail }: CustomEvent<PreviewHandle>) =>
      setApp(previous => ({ handle: detail, loadCount: (previous?.loadCount ?? 0) + 1 }));
    window.addEventListener(APP_CREATED_EVENT, handleCreated);
    return () => window.removeEventListener(APP_CREATED_EVENT, handleCreated);
  }, []);

  return (
    <main className="workbench">
      <div className="phone">
        {/* An iframe keeps sheets and window dimensions inside the frame. */}
        <iframe name="phone" title="Jaeda" src="/?bars" allow="clipboard-write" />
      </div>
      <aside className="panel">
        <header>
          <h1>Jaeda preview</h1>
          <p>These controls stand in for the hardware and services around a phone.</p>
        </header>
        {app && <ControlsPanel key={app.loadCount} standIns={app.handle.standIns} />}
      </aside>
    </main>
  );
}
