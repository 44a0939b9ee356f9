import {type ReactElement, useState} from 'react';
import {Button, Sheet, TextField} from '../../../components';

const BARCODE_PATTERN = /^\d{8,14}$/;

interface DigitsSheetProps {
  isLoading: boolean;
  /** Why the lookup of the submitted digits failed. */
  error: string | undefined;
  onSubmit: (digits: string) => void;
  onClose: () => void;
}

export function DigitsSheet({
  isLoading,
  error,
  onSubmit,
  onClose,
}: DigitsSheetProps): ReactElement {
  const [text, setText] = useState('');
  const digits = text.replace(/[\s-]/g, '');
  return (
    <Sheet isVisible title="Type the digits" onClose={onClose}>
      <TextField
        label="Barcode"
        icon="barcode"
        hint="The 8 to 14 digits under the bars."
        autoFocus
        keyboardType="number-pad"
        maxLength={20}
        value={text}
        error={error}
        onChangeText={setText}
      />
      <Button
        label="Look up"
        isDisabled={!BARCODE_PATTERN.test(digits)}
        isLoading={isLoading}
        onPress={() => onSubmit(digits)}
      />
    </Sheet>
  );
}
