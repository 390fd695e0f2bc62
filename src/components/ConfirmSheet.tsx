import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../constants/theme';
import { Button } from './Button';
import { InlineError } from './ErrorState';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconComponent;
  iconTone?: Tone;
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: unknown;
  /** A control that enables confirming. It stays beside the buttons while the content scrolls. */
  acknowledgement?: ReactNode;
  onConfirm: () => unknown;
  onClose: () => void;
  onHidden?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon,
  iconTone = destructive ? 'danger' : 'primary',
  loading = false,
  confirmDisabled = false,
  error,
  acknowledgement,
  onConfirm,
  onClose,
  onHidden,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessLoading() {
    if (!loading) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeUnlessLoading}
      onHidden={onHidden}
      testID="confirm-sheet"
      footer={
        <>
          <InlineError error={error} />
          {acknowledgement}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            disabled={confirmDisabled}
            // The button can still be tapped during the exit animation.
            onPress={() => (visible ? onConfirm() : undefined)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="neutral"
            onPress={closeUnlessLoading}
          />
        </>
      }
    >
      {icon && <IconTile icon={icon} tone={iconTone} size="large" />}
      <Text role="heading" variant="value">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
