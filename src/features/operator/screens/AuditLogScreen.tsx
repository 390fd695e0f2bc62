import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../../components';
import type { Tone } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { RecordCard } from '../components/RecordCard';
import { RecordListScreen } from '../components/RecordListScreen';
import { useOperatorList } from '../hooks/useOperatorList';
import { pageFetchers } from '../service/operatorService';

const ACTION_STYLES: Record<Schemas['AuditAction'], { icon: IconComponent; tone: Tone }> = {
  'station.created': { icon: Plus, tone: 'primary' },
  'station.updated': { icon: Pencil, tone: 'indigo' },
  'station.key_rotated': { icon: KeyRound, tone: 'warning' },
  'mission.created': { icon: Plus, tone: 'primary' },
  'mission.updated': { icon: Pencil, tone: 'indigo' },
  'gift.created': { icon: Plus, tone: 'primary' },
  'gift.updated': { icon: Pencil, tone: 'indigo' },
  'redemption.fulfilled': { icon: Check, tone: 'success' },
  'redemption.cancelled': { icon: X, tone: 'danger' },
};

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const list = useOperatorList({ name: 'auditLog', fetchPage: pageFetchers.auditLog });
  return (
    <RecordListScreen
      title={t('audit.title')}
      searchPlaceholder={t('audit.search')}
      list={list}
      empty={{ icon: ScrollText, title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
      renderItem={entry => (
        <RecordCard
          {...ACTION_STYLES[entry.action]}
          title={format.localized(entry.targetName)}
          subtitle={[
            `${t(`audit.actions.${entry.action}`)} · ${format.dateTime(entry.createdAt)}`,
            entry.operatorEmail ?? t('audit.deletedOperator'),
          ].join('\n')}
        />
      )}
    />
  );
}
