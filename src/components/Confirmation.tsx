import type {ReactElement} from 'react';
import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of `ConfirmSheet`, for one page of a sheet that is already open. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="textMuted">{message}</Text>
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </>
  );
}

export function ConfirmSheet({
  isVisible,
  title,
  ...props
}: ConfirmationProps & {isVisible: boolean; title: string}): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  );
}
