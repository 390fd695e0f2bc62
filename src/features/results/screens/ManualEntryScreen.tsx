import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DiscardGuard,
  FieldError,
  InlineError,
  QueryState,
  Screen,
  showToast,
  Skeleton,
  StackHeader,
} from '../../../components';
import { radius } from '../../../constants/theme';
import { MeasuredAtFields } from '../components/MeasuredAtFields';
import { MeasurementFields } from '../components/MeasurementFields';
import { useManualEntryForm } from '../hooks/useManualEntryForm';
import { useMeasurementRules } from '../hooks/useSessions';

function FormSkeleton(): ReactElement {
  return (
    <>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <Skeleton width="40%" height={24} />
          <Skeleton height={54} radius={radius.button} />
        </Card>
      ))}
    </>
  );
}

export function ManualEntryScreen(): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const rulesQuery = useMeasurementRules();
  const form = useManualEntryForm(rulesQuery.data ?? []);
  const { savedSessionId } = form;

  // An effect, so that DiscardGuard is disabled before the navigation.
  useEffect(() => {
    if (savedSessionId) {
      showToast({ tone: 'success', message: t('entry.saved') });
      navigation.dispatch(StackActions.replace('SessionDetail', { sessionId: savedSessionId }));
    }
  }, [navigation, savedSessionId, t]);

  return (
    <Screen
      testID="manual-entry-screen"
      header={<StackHeader title={t('entry.title')} subtitle={t('entry.subtitle')} />}
      offlineMessage={t('entry.offline')}
      footer={
        rulesQuery.data && (
          <>
            <FieldError message={form.emptyError} />
            <InlineError error={form.saveError} />
            <Button label={t('common:save')} loading={form.isSaving} onPress={form.submit} />
          </>
        )
      }
    >
      <QueryState query={rulesQuery} skeleton={<FormSkeleton />}>
        {rules => (
          <>
            <MeasuredAtFields control={form.control} />
            <MeasurementFields control={form.control} rules={rules} />
          </>
        )}
      </QueryState>
      <DiscardGuard hasChanges={form.hasInput && !savedSessionId} />
    </Screen>
  );
}
