import GiftIcon from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { GIFT_CATEGORY_STYLES } from '../../../constants/catalog';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActivePill } from '../components/ActivePill';
import { RecordCard } from '../components/RecordCard';
import { RecordListScreen } from '../components/RecordListScreen';
import { useOperatorList } from '../hooks/useOperatorList';
import { pageFetchers } from '../service/operatorService';

export function GiftListScreen({ navigation }: RootScreenProps<'OperatorGifts'>): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const list = useOperatorList({ name: 'gifts', fetchPage: pageFetchers.gifts });
  return (
    <RecordListScreen
      title={t('gifts.title')}
      searchPlaceholder={t('gifts.search')}
      list={list}
      empty={{ icon: GiftIcon, title: t('gifts.emptyTitle'), message: t('gifts.emptyMessage') }}
      addAction={{ label: t('gifts.add'), onPress: () => navigation.navigate('OperatorGiftForm') }}
      renderItem={gift => (
        <RecordCard
          icon={GIFT_CATEGORY_STYLES[gift.category].icon}
          tone={gift.active ? GIFT_CATEGORY_STYLES[gift.category].tone : 'neutral'}
          title={format.localized(gift.name)}
          subtitle={t(`gifts.categories.${gift.category}`)}
          onPress={() => navigation.navigate('OperatorGiftForm', { gift })}
          pills={
            <>
              <ActivePill isActive={gift.active} />
              <Pill tone="points" label={format.points(gift.cost)} />
              {gift.stock > 0 ? (
                <Pill tone="neutral" label={t('gifts.inStock', { stock: gift.stock })} />
              ) : (
                <Pill tone="danger" label={t('gifts.soldOut')} />
              )}
            </>
          }
        />
      )}
    />
  );
}
