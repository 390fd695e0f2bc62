import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography } from '../constants/theme';
import { MAX_FONT_SCALE, type TextVariant } from './Text';

interface FirstLineSlotProps {
  variant: TextVariant;
  children: ReactNode;
}

/** Centres `children` on the first line of the adjacent text of `variant`, at any text size. */
export function FirstLineSlot({ variant, children }: FirstLineSlotProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minHeight = typography[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return <View style={[styles.slot, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({ slot: { alignSelf: 'flex-start', justifyContent: 'center' } });
