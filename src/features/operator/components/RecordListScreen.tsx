import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  SearchField,
  StackHeader,
  type IconComponent,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import type { OperatorList } from '../hooks/useOperatorList';

interface RecordListScreenProps<Item> {
  title: string;
  searchPlaceholder: string;
  list: OperatorList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: { icon: IconComponent; title: string; message: string };
  addAction?: { label: string; onPress: () => void };
  tabs?: ReactNode;
}

export function RecordListScreen<Item extends { id: string }>({
  title,
  searchPlaceholder,
  list: { query, searchText, setSearchText },
  renderItem,
  empty,
  addAction,
  tabs,
}: RecordListScreenProps<Item>): ReactElement {
  const { t } = useTranslation('operator');
  const addButton = addAction && (
    <IconButton icon={Plus} accessibilityLabel={addAction.label} onPress={addAction.onPress} />
  );
  return (
    <Screen
      scrollable={false}
      showOfflineBanner={query.data !== undefined}
      offlineMessage={t('offline')}
      header={<StackHeader title={title} actions={addButton} />}
    >
      <View style={styles.controls}>
        {tabs}
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={searchPlaceholder}
        />
      </View>
      <PaginatedList
        query={query}
        items={query.data ?? []}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        empty={
          searchText.trim() ? (
            <EmptyState
              icon={SearchX}
              title={t('noMatches.title')}
              message={t('noMatches.message')}
            />
          ) : (
            <EmptyState {...empty} action={addAction && { ...addAction, icon: Plus }} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
