import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, ProgressBar, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import type { IssuedCode } from '../service/memberCodeService';
import { computeRemainingSeconds, readClocks } from '../utils/validity';

const WARNING_SECONDS = 30;

interface CountdownProps {
  issuedCode: IssuedCode;
  onExpire: () => void;
}

export function Countdown({
  issuedCode: { validForSeconds, requestedAt },
  onExpire,
}: CountdownProps): ReactElement {
  const { t } = useTranslation('memberCode');
  const format = useFormatters();
  useNow(1000);
  const remainingSeconds = computeRemainingSeconds(validForSeconds, requestedAt, readClocks());
  const isExpired = remainingSeconds === 0;

  useEffect(() => {
    if (isExpired) {
      onExpire();
    }
  }, [isExpired, onExpire]);

  return (
    <>
      <ProgressBar
        value={remainingSeconds}
        max={validForSeconds}
        tone={remainingSeconds > WARNING_SECONDS ? 'primary' : 'warning'}
        accessibilityLabel={t('timeLeft')}
      />
      <Row gap={6} justify="center">
        <Icon icon={Timer} size={16} color="muted" />
        <Text variant="caption" color="muted" style={styles.time}>
          {t('newCodeIn', { time: format.countdown(remainingSeconds) })}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
