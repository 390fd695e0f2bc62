import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOperatorMutation } from '../hooks/useOperatorMutation';
import { issueStationKey, type OperatorStation } from '../service/operatorService';
import { StationKeySheet } from './StationKeySheet';

/** The time of a station's last upload, and the rotation of its key. */
export function StationKeySection({ station }: { station: OperatorStation }): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const issuance = useOperatorMutation(issueStationKey, []);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasKey, setHasKey] = useState(station.hasKey);
  const [issuedStation, setIssuedStation] = useState<OperatorStation>();
  const action = hasKey ? 'rotate' : 'issue';

  // iOS presents one modal at a time, so the key appears once the confirmation has gone.
  function showIssuedKey(): void {
    setIssuedStation(issuance.data);
    setHasKey(hasKey || issuance.isSuccess);
    issuance.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CloudUpload}
          tone="primary"
          title={t('stations.lastUpload')}
          subtitle={
            station.lastUploadAt ? format.dateTime(station.lastUploadAt) : t('stations.noUploads')
          }
        />
        <ListRow
          icon={KeyRound}
          tone="warning"
          title={t(`key.${action}.action`)}
          subtitle={t(`key.${action}.hint`)}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        destructive={hasKey}
        icon={KeyRound}
        title={t(`key.${action}.title`)}
        message={t(`key.${action}.message`)}
        confirmLabel={t(`key.${action}.confirm`)}
        loading={issuance.isPending}
        error={issuance.error}
        onConfirm={() => issuance.mutate(station.id, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
        onHidden={showIssuedKey}
      />
      {issuedStation && (
        <StationKeySheet station={issuedStation} onHidden={() => setIssuedStation(undefined)} />
      )}
    </>
  );
}
