import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SegmentedTabs, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Period } from '../hooks/usePeriod';
import type { PeriodLength } from '../utils/periods';

const PERIOD_LENGTHS: PeriodLength[] = ['day', 'week'];

export function PeriodPicker({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const format = useFormatters();
  const { length, from, to, today } = period;
  const dayLabel = from === today ? t('common:today') : format.weekdayDate(from);

  return (
    <>
      <SegmentedTabs
        accessibilityLabel={t('period.label')}
        options={PERIOD_LENGTHS.map(value => ({ value, label: t(`period.${value}`) }))}
        value={length}
        onChange={period.setLength}
      />
      <Row>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t(`period.previous.${length}`)}
          onPress={() => period.shiftPeriod(-1)}
          tone="primary"
          style={styles.arrow}
        />
        <Text
          variant="headline"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {length === 'day' ? dayLabel : format.dateRange(from, to)}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t(`period.next.${length}`)}
          disabled={to >= today}
          onPress={() => period.shiftPeriod(1)}
          tone="primary"
          style={styles.arrow}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  // Without a circle, the left arrow is not mistaken for the back button above it.
  arrow: { borderWidth: 0, backgroundColor: 'transparent' },
});
