import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Gauge, IconTile, Text, type IconComponent } from '../../../components';
import { spacing, type Tone } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';

/** On a shorter screen they would push the headline out of view. */
const MIN_HEIGHT_FOR_FLOATING_CARDS = 720;
const PICTURED = { index: 84, bloodPressure: '116/76', stepCount: 7240, points: 100 };

interface FloatingCardProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  value: string;
  style: StyleProp<ViewStyle>;
}

function FloatingCard({ icon, tone, label, value, style }: FloatingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.floatingCard, style]}>
      <IconTile icon={icon} tone={tone} size="small" />
      <View>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>
          {label}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={1}>
          {value}
        </Text>
      </View>
    </Card>
  );
}

function GaugeCard(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Card style={styles.gaugeCard}>
      <Gauge value={PICTURED.index} width={180}>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>
          {t('welcome.healthIndex')}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1}>
          {PICTURED.index}
        </Text>
      </Gauge>
    </Card>
  );
}

/** A decorative picture of the product. Its text does not scale, like that of an image. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const format = useFormatters();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();

  if (height / fontScale < MIN_HEIGHT_FOR_FLOATING_CARDS) {
    return (
      <View aria-hidden>
        <GaugeCard />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.illustration}>
      <GaugeCard />
      <FloatingCard
        icon={HeartPulse}
        tone="violet"
        label={t('common:metrics.bloodPressure')}
        value={PICTURED.bloodPressure}
        style={styles.bloodPressure}
      />
      <FloatingCard
        icon={Footprints}
        tone="primary"
        label={t('welcome.steps')}
        value={format.number(PICTURED.stepCount)}
        style={styles.steps}
      />
      <FloatingCard
        icon={Coins}
        tone="points"
        label={t('welcome.missionDone')}
        value={format.signedPoints(PICTURED.points)}
        style={styles.points}
      />
    </View>
  );
}

const useStyles = createStyles(({ shadow }) => ({
  illustration: { paddingTop: 58, paddingBottom: 72 },
  gaugeCard: { marginHorizontal: 28 },
  floatingCard: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 14,
    boxShadow: shadow,
  },
  bloodPressure: { top: 0, left: 0 },
  steps: { bottom: 0, left: spacing.xs },
  points: { bottom: spacing.xl, right: 0 },
}));
