import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  TabHeader,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { SessionCard } from '../components/SessionCard';
import { useSessionList } from '../hooks/useSessions';
import { buildSessionRows, type SessionRow } from '../utils/sessionRows';

function MonthHeading({ date }: { date: string }): ReactElement {
  const format = useFormatters();
  return (
    <Text role="heading" variant="label" color="muted" style={styles.month}>
      {format.monthYear(date)}
    </Text>
  );
}

function renderRow({ item: { type, session } }: { item: SessionRow }): ReactElement {
  return type === 'month' ? (
    <MonthHeading date={session.measuredAt} />
  ) : (
    <SessionCard session={session} />
  );
}

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation(['results', 'reports']);
  const navigation = useNavigation();
  const query = useSessionList();
  const rows = useMemo(() => buildSessionRows(query.data ?? []), [query.data]);

  return (
    <Screen
      showOfflineBanner={query.data !== undefined}
      scrollable={false}
      testID="results-screen"
      header={
        <TabHeader
          title={t('title')}
          actions={
            <>
              <IconButton
                icon={Stethoscope}
                accessibilityLabel={t('reports:title')}
                onPress={() => navigation.navigate('Report')}
              />
              <IconButton
                icon={Plus}
                accessibilityLabel={t('add')}
                onPress={() => navigation.navigate('ManualEntry')}
              />
            </>
          }
        />
      }
    >
      <PaginatedList
        query={query}
        items={rows}
        renderItem={renderRow}
        keyExtractor={row => `${row.type}-${row.session.id}`}
        getItemType={row => row.type}
        testID="session-list"
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: QrCodeIcon,
              onPress: () => navigation.navigate('MemberCode'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { marginTop: spacing.xs, marginBottom: -spacing.xs } });
