import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  QrCode,
  QueryState,
  Skeleton,
  Text,
  type QuerySnapshot,
} from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { IssuedCode } from '../service/memberCodeService';
import { Countdown } from './Countdown';

const QR_SIZE = 200;

function CodeSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={QR_SIZE} height={QR_SIZE} radius={radius.button} style={styles.qrSkeleton} />
      <Skeleton width={QR_SIZE} height={46} />
      <Skeleton width="100%" height={8} />
      <Skeleton width={120} height={18} />
    </View>
  );
}

interface CodeCardProps {
  query: QuerySnapshot<IssuedCode>;
  onExpire: () => void;
}

export function CodeCard({ query, onExpire }: CodeCardProps): ReactElement {
  const { t } = useTranslation('memberCode');
  const isOnline = useIsOnline();

  if (!isOnline && !query.data) {
    return (
      <Card>
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <QueryState query={query} skeleton={<CodeSkeleton />}>
        {issuedCode => (
          <>
            <QrCode value={issuedCode.code} size={QR_SIZE} accessibilityLabel={t('qrLabel')} />
            <Text
              variant="display"
              align="center"
              maxFontSizeMultiplier={1}
              // Spaces make a screen reader say the digits one by one.
              accessibilityLabel={[...issuedCode.code].join(' ')}
              style={styles.digits}
              testID="member-code"
            >
              {`${issuedCode.code.slice(0, 4)} ${issuedCode.code.slice(4)}`}
            </Text>
            <Countdown key={issuedCode.code} issuedCode={issuedCode} onExpire={onExpire} />
          </>
        )}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl },
  digits: { fontSize: 36, lineHeight: 46, letterSpacing: 2, fontVariant: ['tabular-nums'] },
  skeleton: { alignItems: 'center', gap: spacing.md },
  qrSkeleton: { margin: spacing.xl },
});
