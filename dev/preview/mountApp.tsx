import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createStandIns } from '../standIns/createStandIns';
import { APP_CREATED_EVENT } from './previewHandle';
import { scaleText } from './scaleText';
import './styles/app.css';

const standIns = createStandIns({
  apiUrl: `${location.origin}/api`,
  webStorage: localStorage,
  // Under Playwright, tests read `links.openedUrls` and no external page may load.
  onOpenUrl: url => navigator.webdriver || window.open(url, '_blank', 'noopener'),
});
standIns.locale.language = navigator.language.startsWith('ko') ? 'ko' : 'en';
standIns.locale.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

window.jaeda = { standIns, navigationRef };
window.parent.dispatchEvent(new CustomEvent(APP_CREATED_EVENT, { detail: window.jaeda }));

const { documentElement } = document;
const parameters = new URLSearchParams(location.search);
documentElement.classList.toggle('system-bars', parameters.has('bars'));
if (parameters.has('fontScale')) {
  scaleText(Number(parameters.get('fontScale')));
}
i18n.on('languageChanged', language => {
  documentElement.lang = language;
});

createRoot(document.getElementById('root')!).render(<App dependencies={standIns} />);
