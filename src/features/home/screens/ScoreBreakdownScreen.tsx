import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SkeletonList,
  StackHeader,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import type { Schemas } from '../../../services/api/types';
import { ComponentRow } from '../components/ComponentRow';
import { ImprovementCard } from '../components/ImprovementCard';
import { ScoreCard } from '../components/ScoreCard';
import { ScoreSkeleton } from '../components/ScoreSkeleton';
import { useComponentText } from '../hooks/useComponentText';
import { useScore } from '../hooks/useHome';
import {
  areAllComponentsHigh,
  COMPONENT_ICONS,
  isActivityComponent,
} from '../utils/scoreComponents';

function MissingComponentRow({ type }: { type: Schemas['ScoreComponentType'] }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatName } = useComponentText();
  const needsDevice = isActivityComponent(type);
  return (
    <ListRow
      icon={COMPONENT_ICONS[type]}
      tone="neutral"
      title={formatName(type)}
      subtitle={t(`breakdown.howToGet.${needsDevice ? type : 'station'}`)}
      onPress={() => navigation.navigate(needsDevice ? 'Devices' : 'ManualEntry')}
    />
  );
}

function Breakdown({ score }: { score: Schemas['Score'] }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <>
      <ScoreCard score={score} />
      <ImprovementCard score={score} />
      {score.components.length > 0 && (
        <ListGroup
          title={t('breakdown.counted')}
          footnote={areAllComponentsHigh(score) ? t('breakdown.allHigh') : undefined}
        >
          {score.components.map(component => (
            <ComponentRow key={component.type} component={component} />
          ))}
        </ListGroup>
      )}
      {score.missingComponents.length > 0 && (
        <ListGroup title={t('breakdown.missing')}>
          {score.missingComponents.map(type => (
            <MissingComponentRow key={type} type={type} />
          ))}
        </ListGroup>
      )}
      <View style={styles.method}>
        <Text role="heading" variant="label" color="muted">
          {t('breakdown.method.title')}
        </Text>
        {(['index', 'bodyAge', 'disclaimer'] as const).map(topic => (
          <Text key={topic} variant="caption" color="muted">
            {t(`breakdown.method.${topic}`)}
          </Text>
        ))}
      </View>
    </>
  );
}

export function ScoreBreakdownScreen(): ReactElement {
  const { t } = useTranslation('home');
  const query = useScore();
  return (
    <Screen
      testID="score-breakdown-screen"
      header={<StackHeader title={t('breakdown.title')} />}
      showOfflineBanner={query.data !== undefined}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <ScoreSkeleton />
            <SkeletonList />
          </>
        }
      >
        {score => <Breakdown score={score} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  method: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
