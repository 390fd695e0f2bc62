import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Screen, StackHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentUser } from '../../../services/account/useCurrentUser';
import { DisclaimerContent } from '../../auth';

function ConsentDate({ acceptedAt }: { acceptedAt: string | null }): ReactElement | null {
  const { t } = useTranslation('settings');
  const format = useFormatters();

  if (!acceptedAt) {
    return null;
  }
  const label = t('disclaimer.agreedOn', { date: format.date(acceptedAt) });
  return (
    <Row>
      <Pill tone="success" icon={Check} label={label} />
    </Row>
  );
}

export function DisclaimerTextScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();

  return (
    <Screen header={<StackHeader title={t('disclaimer.title')} />} showOfflineBanner={false}>
      <DisclaimerContent
        disclaimerFooter={<ConsentDate acceptedAt={user.disclaimerAcceptedAt} />}
        healthDataFooter={<ConsentDate acceptedAt={user.healthDataConsentAt} />}
      />
    </Screen>
  );
}
