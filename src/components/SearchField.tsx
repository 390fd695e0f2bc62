import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'maxLength' | 'onSubmitEditing' | 'testID'
> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Adds a shadow, for a field over a map. */
  floating?: boolean;
  onFocus?: () => void;
}

export function SearchField({
  floating = false,
  onFocus,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[styles.frame, floating && styles.floatingFrame, isFocused && styles.focusedFrame]}
    >
      <Icon icon={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.5}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <PressableScale
          aria-label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon icon={CircleX} color="muted" />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floatingFrame: { boxShadow: shadow },
  focusedFrame: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
