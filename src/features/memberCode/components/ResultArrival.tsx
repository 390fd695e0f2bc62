import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Notice, Row, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePushEvents } from '../../../services/push/usePushEvents';

/** The code stays on screen after a result, since one visit can use several machines. */
export function ResultArrival(): ReactElement {
  const { t } = useTranslation('memberCode');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sessionId, setSessionId] = useState<string>();
  useAnnouncement(sessionId && t('arrived'));

  usePushEvents(event => {
    if (event.type === 'measurement_session.created') {
      setSessionId(event.refId);
    }
  });

  if (sessionId) {
    return (
      <Notice tone="success" icon={CircleCheck} title={t('arrived')}>
        <Button
          label={t('viewResult')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        />
      </Notice>
    );
  }
  const color = isOnline ? 'primary' : 'muted';
  return (
    <Row justify="center">
      <Icon icon={Radio} size={18} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {isOnline ? t('waiting') : t('waitingOffline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
