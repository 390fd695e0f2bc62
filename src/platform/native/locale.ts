import { findBestLanguageTag, getTimeZone } from 'react-native-localize';
import type { Locale } from '../locale';

export const locale: Locale = {
  getLanguage: () => findBestLanguageTag(['ko', 'en'] as const)?.languageTag ?? 'en',
  getTimeZone,
};
