import { useNavigation, useRoute } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  QrCode,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
  Text,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/dependencies';
import { RevokeSheet } from '../components/RevokeSheet';
import { EXPIRY_CHECK_INTERVAL_MS, hasExpired } from '../service/reportService';

export function ReportLinkScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { report } = useRoute<RootScreenProps<'ReportLink'>['route']>().params;
  const navigation = useNavigation();
  const format = useFormatters();
  const { clipboard, links, sharing } = useDependencies();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [isConfirming, setIsConfirming] = useState(false);
  const header = (
    <StackHeader title={t('title')} subtitle={t('lastMonths', { count: report.months })} />
  );

  function shareLink(): Promise<void> {
    const message = t('link.shareMessage', {
      date: format.date(report.expiresAt),
      url: report.url,
    });
    return sharing.shareText(message).catch(showErrorToast);
  }

  function copyLink(): void {
    clipboard.copyText(report.url);
    showToast({ tone: 'success', message: t('common:copied') });
  }

  if (hasExpired(report, now)) {
    return (
      <Screen header={header} showOfflineBanner={false}>
        <EmptyState
          icon={Clock}
          tone="neutral"
          title={t('expired.title')}
          message={t('expired.message')}
          action={{ label: t('expired.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon={Share2} label={t('link.share')} onPress={shareLink} />}
      offlineMessage={t('link.offline')}
    >
      <Card testID="report-link">
        <QrCode value={report.url} accessibilityLabel={t('link.qrLabel')} />
        <Text variant="headline" align="center">
          {t('link.instruction')}
        </Text>
        <Text color="muted" align="center">
          {t('expiresAt', { time: format.dateTime(report.expiresAt) })}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon={FileText}
          title={t('link.open')}
          onPress={() => links.openUrl(report.url).catch(showErrorToast)}
        />
        <ListRow
          icon={Copy}
          tone="neutral"
          title={t('link.copy')}
          showChevron={false}
          onPress={copyLink}
        />
        <ListRow
          destructive
          icon={Link2Off}
          title={t('revoke.action')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <RevokeSheet
        reportId={report.id}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
