import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { EMAIL_CODE_LENGTH, normalizeEmailCode } from '../utils/emailCode';

const CELL_INDEXES = Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input lies over the cells, so paste, autofill and deletion work natively. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, EMAIL_CODE_LENGTH - 1) : undefined;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={text => onChange(normalizeEmailCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selection={{ start: code.length, end: code.length }}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: tones.danger.text },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
