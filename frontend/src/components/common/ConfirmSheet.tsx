import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet, type SheetStateProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetStateProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive,
  isLoading,
  disabled,
  error,
  ...props
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={props.onClose} />
    </>
  );
  return (
    <Sheet {...props} footer={footer}>
      <Text color="textMuted">{message}</Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
