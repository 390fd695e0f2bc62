import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Row, SectionHeader, Text } from '../../../components';
import { REDEMPTION_STATUS_STYLES } from '../../../constants/catalog';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';

interface RedemptionStageProps {
  /** Selects the icon and colour of the step. */
  status: Schemas['RedemptionStatus'];
  title: string;
  caption: string;
  isLast?: boolean;
}

function RedemptionStage({ status, title, caption, isLast }: RedemptionStageProps): ReactElement {
  const styles = useStyles();
  const { icon, tone } = REDEMPTION_STATUS_STYLES[status];
  const { tint } = useTheme().tones[tone];
  return (
    <Row gap={spacing.md} align="stretch">
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: tint }]}>
          <Icon icon={icon} size={16} color={tone} strokeWidth={2.5} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </Row>
  );
}

export function RedemptionTimeline({
  redemption,
}: {
  redemption: Schemas['Redemption'];
}): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormatters();
  const { status, cost, createdAt, fulfilledAt, cancelledAt } = redemption;
  const resolvedAt = fulfilledAt ?? cancelledAt;
  const titles = {
    requested: t('detail.preparing'),
    fulfilled: t('detail.fulfilled'),
    cancelled: t('detail.cancelled', { points: format.points(cost) }),
  };

  return (
    <Card>
      <SectionHeader title={t('detail.progress')} />
      <View>
        <RedemptionStage
          status="fulfilled"
          title={t('detail.requested')}
          caption={format.dateTime(createdAt)}
        />
        <RedemptionStage
          status={status}
          title={titles[status]}
          caption={resolvedAt ? format.dateTime(resolvedAt) : t('detail.preparingHint')}
          isLast
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignItems: 'center' },
  marker: { padding: spacing.sm, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.xl },
}));
