import type {Light} from '../lightTypes';

export const FRONT_LIGHT: Light = {
  id: 'front',
  model: 'modelA',
  bleId: 'vs1200s-1',
  name: null,
  presets: [{name: 'Dark lanes', mode: 'high', brightnessPct: null}],
  rideMode: true,
  dayPreset: null,
  nightPreset: 'Dark lanes',
};
