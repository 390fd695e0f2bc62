import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FieldError,
  InlineError,
  Notice,
  QueryState,
  Screen,
  SegmentedTabs,
  Skeleton,
  StackHeader,
  Text,
} from '../../../components';
import { radius } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useSessionList } from '../../results';
import { ActiveLinks } from '../components/ActiveLinks';
import { ReportOverview } from '../components/ReportOverview';
import { useCreateReport, useReports } from '../hooks/useReports';

const MONTH_COUNTS = [3, 6, 12] as const;

function CreateLinkFooter({ monthCount }: { monthCount: Schemas['MonthCount'] }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const creation = useCreateReport();

  return (
    <>
      {hasErrorCode(creation.error, 'rate_limited') ? (
        <FieldError message={t('limit')} />
      ) : (
        <InlineError error={creation.error} />
      )}
      <Button
        icon={Link2}
        label={t('create')}
        loading={creation.isPending}
        disabled={!isOnline}
        onPress={() =>
          creation.mutate(monthCount, {
            onSuccess: report => navigation.navigate('ReportLink', { report }),
          })
        }
      />
    </>
  );
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReports();
  const hasNoResults = useSessionList().data?.length === 0;
  const [monthCount, setMonthCount] = useState<Schemas['MonthCount']>(6);

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={query.data && <CreateLinkFooter monthCount={monthCount} />}
      offlineMessage={t('offline')}
      showOfflineBanner={query.data !== undefined}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <ReportOverview />
            <Card>
              <Skeleton width={64} height={24} />
              <Skeleton height={44} radius={radius.md} />
              <Skeleton width="80%" height={14} />
            </Card>
          </>
        }
      >
        {reports => (
          <>
            {hasNoResults && (
              <Notice
                tone="primary"
                icon={ClipboardList}
                title={t('noResults.title')}
                message={t('noResults.message')}
              />
            )}
            {reports.length > 0 ? <ActiveLinks reports={reports} /> : <ReportOverview />}
            <Card>
              <Text role="heading" variant="headline">
                {t('period')}
              </Text>
              <SegmentedTabs
                accessibilityLabel={t('period')}
                options={MONTH_COUNTS.map(count => ({
                  value: count,
                  label: t('months', { count }),
                }))}
                value={monthCount}
                onChange={setMonthCount}
              />
              <Text variant="caption" color="muted">
                {t('privacy')}
              </Text>
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
