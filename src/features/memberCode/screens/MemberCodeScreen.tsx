import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, StackHeader } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSinglePress } from '../../../hooks/useSinglePress';
import { CodeCard } from '../components/CodeCard';
import { MeasurementTips } from '../components/MeasurementTips';
import { ResultArrival } from '../components/ResultArrival';
import { useMemberCode } from '../hooks/useMemberCode';

export function MemberCodeScreen(): ReactElement {
  const { t } = useTranslation('memberCode');
  const isOnline = useIsOnline();
  const { query, replaceCode } = useMemberCode();
  const handleRefresh = useSinglePress(replaceCode);

  return (
    <Screen
      testID="member-code-screen"
      header={
        <StackHeader
          title={t('title')}
          subtitle={t('subtitle')}
          actions={
            <IconButton
              icon={RotateCw}
              accessibilityLabel={t('refresh')}
              disabled={!isOnline || query.isFetching}
              onPress={handleRefresh}
            />
          }
        />
      }
      showOfflineBanner={query.data !== undefined}
      offlineMessage={t('offlineBanner')}
      footer={<ResultArrival />}
    >
      <CodeCard query={query} onExpire={replaceCode} />
      <MeasurementTips />
    </Screen>
  );
}
