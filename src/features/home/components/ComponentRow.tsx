import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconTile, Pill, Row, Text } from '../../../components';
import { BAND_TONES, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { useComponentText } from '../hooks/useComponentText';
import { COMPONENT_ICONS, isActivityComponent } from '../utils/scoreComponents';

export function ComponentRow({
  component,
}: {
  component: Schemas['ScoreComponent'];
}): ReactElement {
  const { t } = useTranslation('home');
  const format = useFormatters();
  const navigation = useNavigation();
  const { formatName, formatValue, formatBand, formatAgeEffect } = useComponentText();
  const { type, band, score, measuredAt, sessionId } = component;
  const period = measuredAt ? format.date(measuredAt) : t('breakdown.weekAverage');

  function openSource() {
    if (isActivityComponent(type)) {
      navigation.navigate('Activity', { metric: type });
    } else if (sessionId) {
      navigation.navigate('SessionDetail', { sessionId });
    }
  }

  return (
    <Pressable
      role="button"
      onPress={openSource}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={`component-${type}`}
    >
      <IconTile icon={COMPONENT_ICONS[type]} tone={BAND_TONES[band]} />
      <View style={styles.texts}>
        <Text variant="caption" color="muted">{`${formatName(type)} · ${period}`}</Text>
        <Row wrap gap={spacing.xs} justify="space-between">
          <Text variant="headline">{formatValue(component)}</Text>
          <Pill tone={BAND_TONES[band]} label={formatBand(component)} />
        </Row>
        <Text variant="caption" color="muted">
          {`${t('breakdown.score', { score })} · ${formatAgeEffect(component)}`}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  pressed: { opacity: 0.5 },
  texts: { flex: 1 },
});
