import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  InlineError,
  ListGroup,
  QueryState,
  Screen,
  SkeletonList,
  StackHeader,
  Text,
} from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import { PasskeyRow } from '../components/PasskeyRow';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../hooks/usePasskeys';

function AddPasskeyFooter(): ReactElement {
  const { t } = useTranslation('auth');
  const { passkeys } = useDependencies();
  const addPasskey = useAddPasskey();

  if (!passkeys.isSupported()) {
    return (
      <Text color="muted" align="center">
        {t('passkeys.unsupported')}
      </Text>
    );
  }
  return (
    <>
      <InlineError error={addPasskey.error} />
      <Button
        icon={Plus}
        label={t('passkeys.add')}
        loading={addPasskey.isPending}
        onPress={() => addPasskey.mutate()}
      />
    </>
  );
}

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const query = usePasskeys();
  const removePasskey = useRemovePasskey();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function closeSheet(): void {
    setSelectedId(null);
    removePasskey.reset();
  }

  return (
    <Screen
      header={<StackHeader title={t('passkeys.title')} />}
      footer={<AddPasskeyFooter />}
      showOfflineBanner={query.data !== undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title={t('passkeys.empty')}
              message={t('passkeys.explanation')}
            />
          ) : (
            <ListGroup footnote={t('passkeys.explanation')}>
              {items.map(passkey => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={() => setSelectedId(passkey.id)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      <ConfirmSheet
        visible={selectedId !== null}
        destructive
        icon={KeyRound}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage')}
        confirmLabel={t('passkeys.remove')}
        loading={removePasskey.isPending}
        error={removePasskey.error}
        onConfirm={() => selectedId && removePasskey.mutate(selectedId, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
