import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, StackHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../platform/dependencies';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import { ExportSheet } from '../../reports';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { LanguageSheet } from '../components/LanguageSheet';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutSheet } from '../components/SignOutSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'reports', 'common']);
  const navigation = useNavigation();
  const { language } = useFormatters();
  const { config } = useDependencies();
  const isOperator = useCurrentUserSelector(user => user.role === 'operator');
  const [openSheet, setOpenSheet] = useState<'language' | 'export' | 'signOut' | 'deletion' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ProfileCard onEdit={() => navigation.navigate('EditProfile')} />

      {isOperator && (
        <ListGroup>
          <ListRow
            icon={Wrench}
            tone="violet"
            title={t('operatorConsole.title')}
            subtitle={t('operatorConsole.subtitle')}
            onPress={() => navigation.navigate('OperatorConsole')}
          />
        </ListGroup>
      )}

      <ListGroup title={t('groups.preferences')}>
        <ListRow
          icon={Globe}
          title={t('language')}
          value={t(`common:languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Bell}
          tone="points"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>

      <ListGroup title={t('groups.about')}>
        <ListRow
          icon={FileText}
          tone="indigo"
          title={t('disclaimer.title')}
          onPress={() => navigation.navigate('DisclaimerText')}
        />
        <ListRow icon={Info} tone="neutral" title={t('version')} value={config.appVersion} />
      </ListGroup>

      <ListGroup title={t('groups.account')}>
        <ListRow
          icon={KeyRound}
          tone="success"
          title={t('auth:passkeys.title')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon={Download}
          title={t('reports:export.title')}
          onPress={() => setOpenSheet('export')}
        />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('signOut.confirm')}
          showChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          destructive
          title={t('deletion.row')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>

      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <ExportSheet visible={openSheet === 'export'} onClose={closeSheet} />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet visible={openSheet === 'deletion'} onClose={closeSheet} />
    </Screen>
  );
}
