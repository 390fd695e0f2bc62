import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import type { RewardsTab } from '../../../navigation/routes';

interface RewardsEmptyStateProps {
  tab: RewardsTab;
  onBrowseGifts: () => void;
}

export function RewardsEmptyState({ tab, onBrowseGifts }: RewardsEmptyStateProps): ReactElement {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  const actions = {
    gifts: undefined,
    redemptions: { label: t('empty.redemptions.action'), onPress: onBrowseGifts },
    history: {
      label: t('empty.history.action'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Missions' }, { pop: true }),
    },
  };

  return (
    <EmptyState
      icon={tab === 'history' ? Coins : Gift}
      tone="points"
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      action={actions[tab]}
    />
  );
}
