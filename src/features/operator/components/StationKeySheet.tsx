import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, Sheet, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useDependencies } from '../../../platform/dependencies';
import type { OperatorStation } from '../service/operatorService';

interface StationKeySheetProps {
  /** The response that issued a key. The sheet opens when it is mounted. */
  station: OperatorStation;
  onHidden: () => void;
}

export function StationKeySheet({ station, onHidden }: StationKeySheetProps): ReactElement {
  const { t } = useTranslation(['operator', 'common']);
  const styles = useStyles();
  const { clipboard } = useDependencies();
  const [isVisible, setIsVisible] = useState(true);
  const [copiedValue, setCopiedValue] = useState<string>();

  const credentials = [
    { label: t('key.stationId'), value: station.id, testID: 'station-id' },
    { label: t('key.title'), value: station.apiKey ?? '', testID: 'station-key' },
  ];

  function copyValue(value: string): void {
    clipboard.copyText(value);
    setCopiedValue(value);
  }

  return (
    <Sheet
      visible={isVisible}
      title={station.name}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={<Button label={t('key.done')} onPress={() => setIsVisible(false)} />}
    >
      <Notice
        tone="warning"
        icon={KeyRound}
        title={t('key.shownOnce')}
        message={t('key.shownOnceMessage')}
      />
      {credentials.map(({ label, value, testID }) => (
        <View key={testID} style={styles.credential}>
          <View style={styles.text}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="label" selectable testID={testID}>
              {value}
            </Text>
          </View>
          <IconButton
            icon={copiedValue === value ? Check : Copy}
            tone={copiedValue === value ? 'success' : 'primary'}
            accessibilityLabel={
              copiedValue === value ? t('common:copied') : t('key.copy', { label })
            }
            onPress={() => copyValue(value)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  credential: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
