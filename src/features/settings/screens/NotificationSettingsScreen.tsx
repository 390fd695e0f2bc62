import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  Notice,
  PermissionNotice,
  Screen,
  StackHeader,
  SwitchRow,
} from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import { usePreference, useSetPreferences } from '../../../services/account/usePreferences';
import { POINTS_REMINDER_HOUR, WATER_REMINDER_HOURS } from '../utils/reminders';

const SWITCHES = {
  notifiesResults: { icon: ClipboardList, tone: 'success', hours: [] },
  notifiesGifts: { icon: Gift, tone: 'violet', hours: [] },
  remindsWater: { icon: GlassWater, tone: 'primary', hours: WATER_REMINDER_HOURS },
  remindsUnclaimedPoints: { icon: Coins, tone: 'points', hours: [POINTS_REMINDER_HOUR] },
} as const;

interface PreferenceSwitchProps {
  name: keyof typeof SWITCHES;
  onEnable: () => void;
}

function PreferenceSwitch({ name, onEnable }: PreferenceSwitchProps): ReactElement {
  const { t } = useTranslation('settings');
  const isEnabled = usePreference(name);
  const setPreferences = useSetPreferences();
  const { icon, tone, hours } = SWITCHES[name];
  const times = hours.map(hour => `${hour}:00`).join(', ');

  function changePreference(value: boolean): void {
    setPreferences({ [name]: value });
    if (value) {
      onEnable();
    }
  }

  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`notifications.${name}.title`)}
      subtitle={t(`notifications.${name}.subtitle`, { times })}
      value={isEnabled}
      onValueChange={changePreference}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { status, request, openSettings } = usePermission('notifications');

  function requestIfUndecided(): void {
    if (status === 'requestable') {
      request();
    }
  }

  return (
    <Screen header={<StackHeader title={t('notifications.title')} />} showOfflineBanner={false}>
      {status === 'requestable' && (
        <Notice
          tone="primary"
          icon={Bell}
          title={t('notifications.request.title')}
          message={t('notifications.request.message')}
        >
          <Button size="small" label={t('notifications.request.allow')} onPress={request} />
        </Notice>
      )}
      {(status === 'blocked' || status === 'unavailable') && (
        <PermissionNotice
          icon={BellOff}
          title={t('notifications.denied.title')}
          message={t('notifications.denied.message')}
          onOpenSettings={openSettings}
        />
      )}
      <ListGroup title={t('notifications.updates')} footnote={t('notifications.updatesFootnote')}>
        <PreferenceSwitch name="notifiesResults" onEnable={requestIfUndecided} />
        <PreferenceSwitch name="notifiesGifts" onEnable={requestIfUndecided} />
      </ListGroup>
      <ListGroup title={t('notifications.reminders')}>
        <PreferenceSwitch name="remindsWater" onEnable={requestIfUndecided} />
        <PreferenceSwitch name="remindsUnclaimedPoints" onEnable={requestIfUndecided} />
      </ListGroup>
    </Screen>
  );
}
