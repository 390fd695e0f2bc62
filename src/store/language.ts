import { i18n, LANGUAGES, type Language } from '../i18n';
import type { Dependencies } from '../platform/dependencies';
import type { KeyValueStore } from '../platform/storage';

const LANGUAGE_KEY = 'language';

/** Returns the language last used on this phone, or else the phone's own. */
export function readDeviceLanguage({ locale, storage }: Dependencies): Language {
  const stored = storage.deviceStore.getString(LANGUAGE_KEY);
  return LANGUAGES.find(language => language === stored) ?? locale.getLanguage();
}

/** Switches the interface to `language`, and keeps it for the next launch. */
export function applyLanguage(deviceStore: KeyValueStore, language: Language): void {
  deviceStore.set(LANGUAGE_KEY, language);
  if (i18n.language !== language) {
    i18n.changeLanguage(language);
  }
}
