import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Notice, Row, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import type { Schemas } from '../../../services/api/types';
import { useComponentText } from '../hooks/useComponentText';

function Projection({
  label,
  from,
  to,
}: {
  label: string;
  from: number;
  to: number;
}): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${t('breakdown.improvement.change', { from, to })}`}
      style={styles.projection}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row gap={6}>
        <Text variant="value" color="muted">
          {from}
        </Text>
        <Icon icon={ArrowRight} size={16} color="muted" />
        <Text variant="value" color="primary">
          {to}
        </Text>
      </Row>
    </View>
  );
}

export function ImprovementCard({ score }: { score: Schemas['Score'] }): ReactElement | null {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { formatName } = useComponentText();
  const { index, bodyAge, improvement } = score;

  if (index === null || bodyAge === null) {
    return null;
  }
  if (!improvement) {
    return (
      <Notice
        tone="success"
        icon={PartyPopper}
        title={t('breakdown.allNormal.title')}
        message={t('breakdown.allNormal.message')}
      />
    );
  }
  // The usual advice lowers a value, which would harm a member whose value is too low.
  const isLow = score.components.some(
    ({ type, band }) => type === improvement.type && band === 'low',
  );
  return (
    <Card tone="primary" testID="improvement-card">
      <View style={styles.texts}>
        <Row gap={6}>
          <Icon icon={Sparkles} size={16} color="primary" />
          <Text role="heading" variant="label" color="primary" style={styles.title}>
            {t('breakdown.improvement.title')}
          </Text>
        </Row>
        <Text variant="headline">
          {t('breakdown.improvement.target', { metric: formatName(improvement.type) })}
        </Text>
      </View>
      <Row wrap align="stretch">
        <Projection label={t('score.index')} from={index} to={improvement.index} />
        <Projection label={t('score.bodyAge')} from={bodyAge} to={improvement.bodyAge} />
      </Row>
      <Text style={styles.habit}>{t(`breakdown.habits.${isLow ? 'low' : improvement.type}`)}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  texts: { gap: spacing.xs },
  title: { flex: 1 },
  projection: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  habit: { fontSize: 15, lineHeight: 22 },
}));
