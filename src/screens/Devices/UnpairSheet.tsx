import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  SegmentedControl,
  Sheet,
  showToast,
  Text,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';

const CHOICES = [
  {value: 'keep', label: 'Keep data'},
  {value: 'delete', label: 'Delete data'},
] as const;

export function UnpairSheet({onClose}: {onClose: () => void}): ReactElement {
  const {devices} = useAppServices();
  const [choice, setChoice] = useState<'keep' | 'delete'>('keep');
  const deletesData = choice === 'delete';
  const unpairing = useMutation({
    mutationFn: () => devices.ring.unpair({deletesData}),
    onSuccess() {
      showToast('Ring unpaired');
      onClose();
    },
  });
  return (
    <Sheet isVisible title="Unpair your ring?" onClose={onClose}>
      <SegmentedControl
        label="Your ring data"
        options={CHOICES}
        value={choice}
        onChange={setChoice}
      />
      <Text color="textMuted">
        {deletesData
          ? 'Every night, reading and readiness score is deleted from your account for good. Your rides stay.'
          : 'Your nights and readiness scores stay in your account, and carry on if you pair a ring again.'}
      </Text>
      {unpairing.isError && (
        <Banner
          tone="error"
          message="Couldn’t save that. Free up some space on your phone and try again."
        />
      )}
      <Button
        label={deletesData ? 'Unpair and delete data' : 'Unpair and keep data'}
        variant="destructive"
        isLoading={unpairing.isPending}
        onPress={() => unpairing.mutate()}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
