import { formatISO } from 'date-fns/formatISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, ListRow, SectionHeader, SegmentedTabs } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../platform/dependencies';
import type { ManualEntryValues } from '../utils/manualEntry';

/** The server refuses an earlier `measuredAt`. */
const EARLIEST_DATE = '2010-01-02';

export function MeasuredAtFields({
  control,
}: {
  control: Control<ManualEntryValues>;
}): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const format = useFormatters();
  const { DatePicker } = useDependencies();
  const { field: when } = useController({ control, name: 'when' });
  const { field: date } = useController({ control, name: 'date' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Card>
      <SectionHeader title={t('entry.when')} />
      <SegmentedTabs
        accessibilityLabel={t('entry.when')}
        options={[
          { value: 'now', label: t('entry.now') },
          { value: 'earlier', label: t('entry.earlier') },
        ]}
        value={when.value}
        onChange={when.onChange}
      />
      {when.value === 'earlier' && (
        <>
          <ListRow
            icon={Calendar}
            title={t('entry.date')}
            value={format.date(date.value)}
            onPress={() => setIsPickerVisible(true)}
          />
          <FormTextField
            control={control}
            name="time"
            label={t('entry.time')}
            hint={t('entry.timeHint')}
            inputMode="numeric"
            maxLength={5}
            selectTextOnFocus
          />
        </>
      )}
      <DatePicker
        isVisible={isPickerVisible}
        title={t('entry.date')}
        value={date.value}
        minimumDate={EARLIEST_DATE}
        maximumDate={formatISO(new Date(), { representation: 'date' })}
        language={format.language}
        confirmLabel={t('common:confirm')}
        cancelLabel={t('common:cancel')}
        onConfirm={selectedDate => {
          setIsPickerVisible(false);
          date.onChange(selectedDate);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}
