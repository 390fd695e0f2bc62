import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, SearchField } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { StationFilter } from '../hooks/useStationMatches';
import { METRIC_GROUPS } from '../utils/metricGroups';

interface StationFilterBarProps {
  filter: StationFilter;
  onChange: (filter: StationFilter) => void;
  isFloating?: boolean;
  onSearchFocus?: () => void;
}

export function StationFilterBar({
  filter,
  onChange,
  isFloating,
  onSearchFocus,
}: StationFilterBarProps): ReactElement {
  const { t } = useTranslation('stations');
  return (
    <View style={styles.bar}>
      <SearchField
        value={filter.searchText}
        onChangeText={searchText => onChange({ ...filter, searchText })}
        onFocus={onSearchFocus}
        placeholder={t('searchPlaceholder')}
        floating={isFloating}
      />
      <ChipGroup scrollable>
        {[null, ...METRIC_GROUPS].map(metricGroup => (
          <Chip
            key={metricGroup ?? 'all'}
            role="radio"
            label={metricGroup ? t(`metricGroups.${metricGroup}`) : t('allMetrics')}
            selected={filter.metricGroup === metricGroup}
            onPress={() => onChange({ ...filter, metricGroup })}
            floating={isFloating}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
