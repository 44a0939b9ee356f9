import {getData, type Schemas} from '../../src/services/apiClient';
import type {Account} from '../stack/signIn';
import {createSeedId} from './seedId';

const DEMO_LIGHTS: Omit<Schemas['LightUpdate'], 'bleId' | 'rideMode'>[] = [
  {
    model: 'modelA',
    presets: [
      {name: 'Town', mode: 'flash', brightnessPct: 40},
      {name: 'Rhine dam at night', mode: 'steady', brightnessPct: 65},
      {name: 'Descent', mode: 'high', brightnessPct: null},
    ],
    dayPreset: 'Town',
    nightPreset: 'Rhine dam at night',
  },
  {
    model: 'modelB',
    presets: [
      {name: 'Main road', mode: 'flash', brightnessPct: 100},
      {name: 'Group ride', mode: 'steady', brightnessPct: 50},
    ],
    dayPreset: 'Main road',
  },
];

/** The lights come from an earlier phone, so pairing the simulated ones re-attaches the presets. */
export async function seedLights({api, userId}: Account): Promise<void> {
  if ((await getData(api.GET('/lights'))).items.length > 0) {
    return;
  }
  for (const light of DEMO_LIGHTS) {
    await api.PUT('/lights/{id}', {
      params: {path: {id: createSeedId(userId, light.model)}},
      body: {...light, bleId: `earlier-phone-${light.model}`, rideMode: true},
    });
  }
}
