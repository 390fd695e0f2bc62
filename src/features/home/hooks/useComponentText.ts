import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { useReadingText } from '../../results';
import { isActivityComponent } from '../utils/scoreComponents';

type Component = Schemas['ScoreComponent'];

interface ComponentText {
  formatName(type: Component['type']): string;
  formatValue(component: Component): string;
  formatBand(component: Component): string;
  formatAgeEffect(component: Component): string;
}

const UNITS = {
  bmi: 'kg/m2',
  bloodPressure: 'mmHg',
  glucose: 'mg/dL',
  totalChol: 'mg/dL',
};

export function useComponentText(): ComponentText {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormatters();
  const { formatValues, formatUnit } = useReadingText();

  function formatValue({ type, value, diastolic }: Component): string {
    // Rounding down keeps a mean of 6,999.6 steps from showing as the 7,000 it has not reached.
    if (type === 'steps') {
      return t('breakdown.stepsValue', { steps: format.number(Math.floor(value)) });
    }
    if (type === 'sleep') {
      return format.duration(Math.floor(value));
    }
    if (type === 'stress') {
      return t('breakdown.stressValue', { value: formatValues(type, [value]) });
    }
    const values = diastolic === undefined ? [value] : [value, diastolic];
    return `${formatValues(type, values)} ${formatUnit(UNITS[type])}`;
  }

  function formatBand({ type, band, deviation }: Component): string {
    if (band === 'high' && type === 'steps') {
      return t('breakdown.tooFew');
    }
    if (band === 'high' && type === 'sleep') {
      return t(deviation === 'above' ? 'breakdown.tooLong' : 'breakdown.tooShort');
    }
    return t(`common:bands.${band}`);
  }

  return {
    formatName: type =>
      isActivityComponent(type) ? t(`breakdown.${type}`) : t(`common:metrics.${type}`),
    formatValue,
    formatBand,
    formatAgeEffect: ({ bodyAgeEffect }) =>
      bodyAgeEffect === 0
        ? t('breakdown.noAgeEffect')
        : t('breakdown.ageEffect', {
            count: Math.abs(bodyAgeEffect),
            sign: bodyAgeEffect > 0 ? '+' : '−',
          }),
  };
}
