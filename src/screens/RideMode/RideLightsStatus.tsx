import type {ReactElement} from 'react';
import {Banner, Icon, Row, Text} from '../../components';
import {getLightName, isBatteryLow} from '../../devices/lights/lightModels';
import type {LightStatus} from '../../devices/lights/lightSession';
import type {Light} from '../../devices/lights/lightTypes';
import {useLights} from '../../services/lights.api';
import {MISSING_VALUE} from '../../utils/format';
import {MODEL_ICONS} from '../Lights/lightText';
import {useLightStatuses} from '../Lights/useLightStatuses';

/** Its query also loads the lights for a ride that is about to start. */
function useActiveLights(): {light: Light; status: LightStatus}[] {
  const statuses = useLightStatuses();
  return (useLights().data ?? []).flatMap(light => {
    const status = statuses[light.id];
    return status ? [{light, status}] : [];
  });
}

function getWarning(
  light: Light,
  {linkStatus, batteryPercent}: LightStatus,
): string | null {
  if (linkStatus === 'connected') {
    return isBatteryLow(batteryPercent)
      ? `${getLightName(light)} battery is low, ${batteryPercent}%.`
      : null;
  }
  return linkStatus === 'connecting'
    ? null
    : `${getLightName(light)} isn’t connected.`;
}

export function LightWarning(): ReactElement | null {
  const message = useActiveLights()
    .flatMap(({light, status}) => getWarning(light, status) ?? [])
    .join(' ');
  return message ? (
    <Banner tone="warning" icon="car-light-alert" message={message} />
  ) : null;
}

export function LightBatteries(): ReactElement {
  return (
    <Row>
      {useActiveLights().map(
        ({light, status: {linkStatus, batteryPercent}}) => {
          const isKnown = linkStatus === 'connected' && batteryPercent !== null;
          const color =
            isKnown && !isBatteryLow(batteryPercent) ? 'onHeader' : 'warning';
          const battery = isKnown ? `${batteryPercent}%` : MISSING_VALUE;
          return (
            <Row
              key={light.id}
              accessible
              role="group"
              aria-label={`${getLightName(light)}: ${battery}`}
              gap="xs">
              <Icon name={MODEL_ICONS[light.model]} size={20} color={color} />
              <Text
                variant="bodyStrong"
                color={color}
                maxFontSizeMultiplier={1.2}>
                {battery}
              </Text>
            </Row>
          );
        },
      )}
    </Row>
  );
}
