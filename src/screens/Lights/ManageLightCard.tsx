import {type ReactElement, useState} from 'react';
import {Card, ConfirmSheet, ListRow} from '../../components';
import {getLightName} from '../../devices/lights/lightModels';
import type {Light} from '../../devices/lights/lightTypes';
import {getErrorText} from '../../services/apiError';
import {useDeleteLight} from '../../services/lights.api';
import {NameSheet} from './NameSheet';

interface ManageLightCardProps {
  light: Light;
  onForgotten: () => void;
}

export function ManageLightCard({
  light,
  onForgotten,
}: ManageLightCardProps): ReactElement {
  const deletion = useDeleteLight();
  const [openSheet, setOpenSheet] = useState<'rename' | 'forget' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card>
      <ListRow
        icon="pencil-outline"
        tone="neutral"
        title="Rename"
        onPress={() => setOpenSheet('rename')}
      />
      <ListRow
        icon="link-variant-off"
        tone="error"
        title="Forget this light"
        accessory={null}
        onPress={() => setOpenSheet('forget')}
      />
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename light"
          initialName={getLightName(light)}
          applyName={name => ({...light, name})}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'forget'}
        title={`Forget ${getLightName(light)}?`}
        message="Its presets are deleted from your account. You keep Ride Mode."
        confirmLabel="Forget light"
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(light.id, {onSuccess: onForgotten})}
        onCancel={closeSheet}
      />
    </Card>
  );
}
