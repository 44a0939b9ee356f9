import {type ReactElement, useState} from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  ListRow,
  Row,
  Text,
} from '../../components';
import type {Light, LightSetting} from '../../devices/lights/lightTypes';
import {getErrorText} from '../../services/apiError';
import {MAX_PRESET_COUNT, useSaveLight} from '../../services/lights.api';
import {describeMode, formatSetting} from './lightText';
import {NameSheet} from './NameSheet';

interface PresetsCardProps {
  light: Light;
  setting: LightSetting | null;
  /** Undefined while the light is not connected. */
  onApply?: (setting: LightSetting) => void;
}

function removePreset(light: Light, name: string): Light {
  return {
    ...light,
    presets: light.presets.filter(preset => preset.name !== name),
    dayPreset: light.dayPreset === name ? null : light.dayPreset,
    nightPreset: light.nightPreset === name ? null : light.nightPreset,
  };
}

export function PresetsCard({
  light,
  setting,
  onApply,
}: PresetsCardProps): ReactElement {
  const save = useSaveLight();
  const [settingToSave, setSettingToSave] = useState<LightSetting | null>(null);
  const [nameToDelete, setNameToDelete] = useState<string | null>(null);
  const {model, presets} = light;
  const isFull = presets.length >= MAX_PRESET_COUNT;
  return (
    <Card
      title="Presets"
      accessory={
        isFull
          ? `${MAX_PRESET_COUNT} of ${MAX_PRESET_COUNT}`
          : 'Kept in your account'
      }>
      {presets.length === 0 && (
        <Text color="textMuted">
          Choose a mode you like and save it. It comes back with one tap, also
          on a new phone.
        </Text>
      )}
      {presets.map(({name, ...presetSetting}) => {
        const subtitle = formatSetting(model, presetSetting);
        const isActive =
          setting !== null && formatSetting(model, setting) === subtitle;
        return (
          <Row key={name} gap="none">
            <Column isFlexible>
              <ListRow
                icon={
                  isActive
                    ? 'check-bold'
                    : describeMode(presetSetting.mode).icon
                }
                tone={isActive ? 'success' : 'neutral'}
                title={name}
                subtitle={isActive ? `${subtitle} · on now` : subtitle}
                accessory={null}
                onPress={onApply && (() => onApply(presetSetting))}
              />
            </Column>
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${name}`}
              variant="floating"
              onPress={() => setNameToDelete(name)}
            />
          </Row>
        );
      })}
      {onApply && (
        <Button
          label="Save as preset"
          icon="plus"
          variant="secondary"
          isDisabled={setting === null || isFull}
          onPress={() => setSettingToSave(setting)}
        />
      )}
      {settingToSave && (
        <NameSheet
          title="New preset"
          hint={formatSetting(model, settingToSave)}
          takenNames={presets.map(({name}) => name)}
          applyName={name => ({
            ...light,
            presets: [...presets, {...settingToSave, name}],
          })}
          onClose={() => setSettingToSave(null)}
        />
      )}
      {nameToDelete !== null && (
        <ConfirmSheet
          isVisible
          title={`Delete ${nameToDelete}?`}
          message="The light keeps its current mode."
          confirmLabel="Delete preset"
          isLoading={save.isPending}
          error={save.error ? getErrorText(save.error) : undefined}
          onConfirm={() =>
            save.mutate(removePreset(light, nameToDelete), {
              onSuccess: () => setNameToDelete(null),
            })
          }
          onCancel={() => {
            save.reset();
            setNameToDelete(null);
          }}
        />
      )}
    </Card>
  );
}
