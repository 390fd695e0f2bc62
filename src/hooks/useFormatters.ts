import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../utils/formatters';

const koreanFormatters = createFormatters('ko');
const englishFormatters = createFormatters('en');

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return i18n.language === 'ko' ? koreanFormatters : englishFormatters;
}
