import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  PaginatedList,
  Row,
  Screen,
  SegmentedTabs,
  Skeleton,
  StackHeader,
} from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useScaledWidth';
import type { RewardsTab, RootScreenProps } from '../../../navigation/routes';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { flattenPages } from '../../../services/query/pagination';
import { invalidateRoots } from '../../../services/query/queryRoots';
import { BalanceCard } from '../components/BalanceCard';
import { GiftCard } from '../components/GiftCard';
import { RedeemSheet } from '../components/RedeemSheet';
import { PointEntryRow, RedemptionRow } from '../components/RewardRows';
import { RewardsEmptyState } from '../components/RewardsEmptyState';
import { useGifts, usePointEntries, useRedemptions } from '../hooks/useRewardLists';

type Gift = Schemas['Gift'];
type RewardItem = Gift | Schemas['Redemption'] | Schemas['PointEntry'];

const TABS: RewardsTab[] = ['gifts', 'redemptions', 'history'];

function GiftSkeleton(): ReactElement {
  return (
    <Row gap={spacing.md} wrap>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.skeletonTile}>
          <Skeleton height={92} radius={radius.md} />
          <Skeleton width="70%" height={16} />
          <Skeleton width={64} height={26} radius={radius.pill} />
        </Card>
      ))}
    </Row>
  );
}

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const { params } = useRoute<RootScreenProps<'Rewards'>['route']>();
  const queryClient = useQueryClient();
  const isLargeText = useIsLargeText();
  const [tab, setTab] = useState(params?.tab ?? 'gifts');
  const [selection, setSelection] = useState<{ gift: Gift; isOpen: boolean }>();
  const balance = useCurrentUserSelector(user => user.pointsBalance);
  const queries = { gifts: useGifts(), redemptions: useRedemptions(), history: usePointEntries() };
  const query = queries[tab];
  // The refreshed gift carries the new price after `gift_cost_changed`.
  const refreshedGift = flattenPages(queries.gifts.data).find(
    gift => gift.id === selection?.gift.id,
  );

  function renderItem({ item }: { item: RewardItem }): ReactElement {
    if ('delta' in item) {
      return <PointEntryRow entry={item} />;
    }
    if ('status' in item) {
      return <RedemptionRow redemption={item} />;
    }
    const openSheet = () => setSelection({ gift: item, isOpen: true });
    return <GiftCard gift={item} balance={balance} onPress={openSheet} />;
  }

  return (
    <Screen
      showOfflineBanner={query.data !== undefined}
      scrollable={false}
      header={<StackHeader title={t('title')} />}
      testID="rewards-screen"
    >
      <PaginatedList
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), invalidateRoots(queryClient, ['me'])]),
        }}
        items={flattenPages<RewardItem>(query.data)}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        getItemType={() => tab}
        numColumns={tab === 'gifts' && !isLargeText ? 2 : 1}
        gap={tab === 'gifts' ? spacing.md : spacing.sm}
        skeleton={tab === 'gifts' ? <GiftSkeleton /> : undefined}
        empty={<RewardsEmptyState tab={tab} onBrowseGifts={() => setTab('gifts')} />}
        header={
          <>
            <BalanceCard
              balance={balance}
              earnedThisWeek={queries.history.data?.pages[0].earnedThisWeek}
            />
            <SegmentedTabs
              options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
              accessibilityLabel={t('title')}
            />
          </>
        }
      />
      {selection && (
        <RedeemSheet
          visible={selection.isOpen}
          gift={refreshedGift ?? selection.gift}
          balance={balance}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonTile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
});
