import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Gauge, Icon, Pill, Row, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import type { Schemas } from '../../../services/api/types';

/** The text inside the gauge must fit between its arms. */
const GAUGE_MAX_FONT_SCALE = 1.15;

interface ScoreCardProps {
  score: Schemas['Score'];
  onPress?: () => void;
}

function AgeDifference({ years }: { years: number }): ReactElement {
  const { t } = useTranslation('home');
  if (years === 0) {
    return <Pill label={t('score.sameAge')} />;
  }
  return years < 0 ? (
    <Pill tone="success" icon={TrendingDown} label={t('score.younger', { count: -years })} />
  ) : (
    <Pill tone="warning" icon={TrendingUp} label={t('score.older', { count: years })} />
  );
}

function Ages({ bodyAge, realAge }: { bodyAge: number; realAge: number }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Row wrap justify="space-between">
      <Row gap={spacing.xl}>
        <View>
          <Text variant="caption" color="muted">
            {t('score.bodyAge')}
          </Text>
          <Text variant="value" testID="body-age">
            {bodyAge}
          </Text>
        </View>
        <View>
          <Text variant="caption" color="muted">
            {t('score.realAge')}
          </Text>
          <Text variant="value" color="muted" testID="real-age">
            {realAge}
          </Text>
        </View>
      </Row>
      <AgeDifference years={bodyAge - realAge} />
    </Row>
  );
}

interface CaptionProps {
  label: string;
  isLink: boolean;
  maxFontScale?: number;
}

function Caption({
  label,
  isLink,
  maxFontScale = GAUGE_MAX_FONT_SCALE,
}: CaptionProps): ReactElement {
  return (
    <Row gap={0} justify="center">
      <Text
        variant="label"
        color={isLink ? 'primary' : 'muted'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {isLink && <Icon icon={ChevronRight} size={14} color="primary" strokeWidth={2.5} />}
    </Row>
  );
}

export function ScoreCard({ score, onPress }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { index, bodyAge, realAge, components, missingComponents } = score;
  const count = components.length;
  const isLink = onPress !== undefined;

  const indexLabel = (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={GAUGE_MAX_FONT_SCALE}>
      {t('score.index')}
    </Text>
  );

  if (index === null || bodyAge === null) {
    return (
      <Card onPress={onPress} testID="score-card" style={styles.card}>
        <Gauge value={null}>
          {indexLabel}
          <Row style={styles.placeholder}>
            <View style={styles.dash} />
            <View style={styles.dash} />
          </Row>
          <Caption label={t('score.notEnoughData')} isLink={false} />
        </Gauge>
        <View style={styles.prompt}>
          <Text variant="headline" align="center">
            {count === 0 ? t('score.emptyTitle') : t('score.partialTitle', { count })}
          </Text>
          <Text color="muted" align="center" style={styles.requirement}>
            {t('score.requirement')}
          </Text>
        </View>
        {isLink && count > 0 && <Caption label={t('score.seeMissing')} isLink maxFontScale={2} />}
      </Card>
    );
  }
  return (
    <Card onPress={onPress} testID="score-card" style={styles.card}>
      <Gauge value={index}>
        {indexLabel}
        <Text
          variant="display"
          maxFontSizeMultiplier={1}
          style={styles.index}
          testID="health-index"
        >
          {index}
        </Text>
        <Caption
          label={t('score.itemCount', { count, total: count + missingComponents.length })}
          isLink={isLink}
        />
      </Gauge>
      <Divider />
      <Ages bodyAge={bodyAge} realAge={realAge} />
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { paddingTop: spacing.xl },
  index: { fontSize: 54, lineHeight: 62, letterSpacing: -1.5 },
  placeholder: { height: 54 },
  dash: { width: 22, height: 5, borderRadius: radius.pill, backgroundColor: tones.neutral.graphic },
  prompt: { gap: spacing.xs },
  requirement: { fontSize: 15, lineHeight: 22 },
}));
