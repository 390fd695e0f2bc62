import Armchair from 'lucide-react-native/icons/armchair';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, SectionHeader, Text } from '../../../components';
import { spacing } from '../../../constants/theme';

const TIPS = [
  { name: 'rest', icon: Armchair },
  { name: 'fast', icon: UtensilsCrossed },
  { name: 'pacemaker', icon: ZapOff },
] as const;

export function MeasurementTips(): ReactElement {
  const { t } = useTranslation('memberCode');
  return (
    <Card>
      <SectionHeader title={t('tips.title')} />
      {TIPS.map(({ name, icon }) => (
        <Row key={name} gap={spacing.md}>
          <IconTile icon={icon} size="small" />
          <Text style={styles.tip}>{t(`tips.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ tip: { flex: 1, fontSize: 15, lineHeight: 21 } });
