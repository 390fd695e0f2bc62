import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useScaledWidth';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';

interface StreakCardProps {
  streak: Schemas['Streak'];
  today: string;
}

function StreakCardContent({ streak, today }: StreakCardProps): ReactElement {
  const { t } = useTranslation('missions');
  const format = useFormatters();
  const styles = useStyles();
  const { graphics, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasStreak = streak.dayCount > 0;

  return (
    <Card testID="streak-card">
      <Row>
        <View aria-hidden>
          <Flame size={22} color={hasStreak ? graphics.flame : colors.muted} />
        </View>
        <Text role="heading" variant="headline" style={styles.title}>
          {hasStreak ? t('streak.dayCount', { count: streak.dayCount }) : t('streak.start')}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="muted">
            {t('streak.week')}
          </Text>
        )}
      </Row>
      <Row gap={0}>
        {streak.week.map(({ date, completed }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(completed ? 'streak.completed' : 'streak.notCompleted', {
              day: format.weekdayDate(date),
            })}
            style={styles.day}
          >
            <View
              style={[styles.circle, date === today && styles.today, completed && styles.completed]}
            >
              {completed && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={2.5} />}
            </View>
            <Text
              variant="label"
              color={date === today ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.5}
            >
              {format.weekdayInitial(date)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

export const StreakCard = memo(StreakCardContent);

const useStyles = createStyles(({ colors }) => ({
  title: { flex: 1 },
  day: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
  circle: {
    width: '80%',
    maxWidth: 32,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  completed: { backgroundColor: colors.primary },
}));
