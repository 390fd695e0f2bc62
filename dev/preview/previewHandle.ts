import type { navigationRef } from '../../src/navigation/navigationRef';
import type { StandIns } from '../standIns/createStandIns';

/** What the page that runs the app exposes to the controls panel and to Playwright. */
export interface PreviewHandle {
  standIns: StandIns;
  navigationRef: typeof navigationRef;
}

/** Dispatched on the top window when `window.jaeda` is set, before the first render. */
export const APP_CREATED_EVENT = 'jaeda:created';

declare global {
  interface Window {
    jaeda: PreviewHandle;
  }

  interface WindowEventMap {
    [APP_CREATED_EVENT]: CustomEvent<PreviewHandle>;
  }
}
