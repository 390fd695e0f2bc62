import { Children, type ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type Theme, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { joinHangulSyllables } from '../utils/joinHangulSyllables';
import { joinKoreanPhrases } from '../utils/joinKoreanPhrases';

export type TextVariant = keyof typeof typography;

export type TextColor = 'text' | 'muted' | 'onPrimary' | 'white' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

/** Large variants scale less, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  value: 1.6,
};

export function getTextColor({ colors, tones }: Theme, color: TextColor): string {
  switch (color) {
    case 'text':
    case 'muted':
    case 'onPrimary':
    case 'white':
      return colors[color];
    default:
      return tones[color].text;
  }
}

/**
 * Android breaks Korean lines inside words. Its `lineBreakWordStyle` attribute would clip text,
 * because React Native measures text without it. Screen readers and the clipboard get the
 * original text.
 */
function getWordWrapProps({ children, selectable }: NativeTextProps): NativeTextProps {
  if (selectable) {
    return { children, lineBreakStrategyIOS: 'hangul-word' };
  }
  const phrases = typeof children === 'string' ? joinKoreanPhrases(children) : children;
  if (Platform.OS !== 'android') {
    return { children: phrases, lineBreakStrategyIOS: 'hangul-word' };
  }
  return {
    accessibilityLabel: typeof children === 'string' ? children : undefined,
    children: Children.map(phrases, child =>
      typeof child === 'string' ? joinHangulSyllables(child) : child,
    ),
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      {...getWordWrapProps({ children, selectable: props.selectable })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: getTextColor(theme, color), textAlign: align }, style]}
      {...props}
    />
  );
}
