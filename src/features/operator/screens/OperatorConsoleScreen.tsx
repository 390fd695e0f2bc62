import GiftIcon from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  IconTile,
  InlineError,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { useOperatorList } from '../hooks/useOperatorList';
import { pageFetchers } from '../service/operatorService';

const CATALOG_SECTIONS = [
  { name: 'stations', route: 'OperatorStations', icon: MapPin, tone: 'primary' },
  { name: 'missions', route: 'OperatorMissions', icon: Target, tone: 'success' },
  { name: 'gifts', route: 'OperatorGifts', icon: GiftIcon, tone: 'violet' },
] as const;

export function OperatorConsoleScreen({
  navigation,
}: RootScreenProps<'OperatorConsole'>): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const { query } = useOperatorList({
    name: 'redemptions',
    fetchPage: pageFetchers.redemptions,
    status: 'requested',
  });
  const oldestRequest = query.data?.[0];

  function describeQueue(): string {
    if (!query.data) {
      return t('redemptions.title');
    }
    if (!oldestRequest) {
      return t('redemptions.empty.requested.title');
    }
    return t(query.hasNextPage ? 'console.waitingMore' : 'console.waiting', {
      total: query.data.length,
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('console.title')} />}
      onRefresh={query.refetch}
      offlineMessage={t('offline')}
    >
      <Card>
        <Row gap={spacing.md}>
          <IconTile icon={Inbox} tone="points" size="large" />
          <View style={styles.summary}>
            {query.isLoading ? (
              <Skeleton width={150} height={28} />
            ) : (
              <Text variant="value">{describeQueue()}</Text>
            )}
            <Text variant="caption" color="muted">
              {oldestRequest
                ? t('console.oldest', { time: format.relativeTime(oldestRequest.createdAt) })
                : t('console.queueHint')}
            </Text>
          </View>
        </Row>
        <InlineError error={query.error} />
        <Button
          variant={oldestRequest ? 'primary' : 'secondary'}
          label={t('console.openQueue')}
          onPress={() => navigation.navigate('OperatorRedemptions')}
        />
      </Card>
      <ListGroup title={t('console.catalog')}>
        {CATALOG_SECTIONS.map(({ name, route, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.summary`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('console.history')} footnote={t('console.privacy')}>
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('audit.title')}
          subtitle={t('audit.summary')}
          onPress={() => navigation.navigate('OperatorAuditLog')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xxs } });
