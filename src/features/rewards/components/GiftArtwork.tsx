import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill, Icon } from '../../../components';
import { GIFT_CATEGORY_STYLES } from '../../../constants/catalog';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';

interface GiftArtworkProps {
  category: Schemas['GiftCategory'];
  height: number;
  isUnavailable: boolean;
}

export function GiftArtwork({ category, height, isUnavailable }: GiftArtworkProps): ReactElement {
  const { icon, tone: categoryTone } = GIFT_CATEGORY_STYLES[category];
  const tone = isUnavailable ? 'neutral' : categoryTone;
  const { tint, graphic } = useTheme().tones[tone];

  return (
    <View style={[styles.artwork, { height, backgroundColor: tint }]}>
      <View style={[StyleSheet.absoluteFill, styles.gradient]}>
        <GradientFill colors={[graphic, graphic]} startOpacity={0} />
      </View>
      <Icon
        icon={icon}
        size={height * 0.42}
        color={isUnavailable ? 'muted' : tone}
        strokeWidth={1.6}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  gradient: { opacity: 0.3 },
});
