import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';

const CONTENTS = [
  { name: 'latest', icon: ClipboardList, tone: 'primary' },
  { name: 'averages', icon: HeartPulse, tone: 'danger' },
  { name: 'trends', icon: ChartLine, tone: 'success' },
] as const;

export function ReportOverview(): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <Text role="heading" variant="value">
        {t('intro.title')}
      </Text>
      <Text color="muted">{t('intro.message')}</Text>
      {CONTENTS.map(({ name, icon, tone }) => (
        <Row key={name} gap={spacing.md}>
          <IconTile icon={icon} tone={tone} size="small" />
          <Text style={styles.label}>{t(`contents.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
