import {openConnection} from '../../../dev/fakes/bleConnection';
import type {SimulatedPeripheral} from '../../../dev/fakes/peripheral';
import {createFlareSimulator} from '../../../dev/simulators/lights/flareSimulator';
import {createIgpsportSimulator} from '../../../dev/simulators/lights/igpsportSimulator';
import {identifyLight, LIGHT_MODELS} from './lightModels';
import type {LightReadings} from './lightTypes';

const HIGH = {mode: 'high', brightnessPct: null} as const;

async function connect(simulator: SimulatedPeripheral) {
  const readings: Partial<LightReadings> = {};
  const model = identifyLight(simulator.advertisement)!;
  const driver = await LIGHT_MODELS[model].connect(openConnection(simulator), {
    wasOff: false,
    onChange: changes => Object.assign(readings, changes),
  });
  return {driver, readings};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['VS1200S', 'modelA'],
  ['VS1200S_U', null],
  ['Bontrager FLARE RT', 'modelB'],
  ['Ion Pro RT', null],
  [null, null],
])('identifies %s as %s', (name, expected) => {
  expect(identifyLight({name})).toBe(expected);
});

describe('VS1200S', () => {
  it('reads the factory state on connection', async () => {
    const {readings} = await connect(createIgpsportSimulator());

    expect(readings).toMatchObject({
      setting: {mode: 'steady', brightnessPct: 17},
      batteryPercent: 87,
    });
  });

  it('offers only the modes that the light lists', async () => {
    const light = createIgpsportSimulator();
    light.state.modes = new Map([[1, true]]);

    expect((await connect(light)).readings.modes).toEqual(['high']);
  });

  it.each([
    [40, 40],
    [1, 5],
    [101, 100],
  ])(
    'writes a brightness of %i %% as %i %%',
    async (brightnessPct, flashPct) => {
      const light = createIgpsportSimulator();

      await (await connect(light)).driver.apply({mode: 'flash', brightnessPct});

      expect(light.state).toMatchObject({modeId: 64, patternId: 1, flashPct});
    },
  );

  it('enables a disabled mode before selecting it', async () => {
    const light = createIgpsportSimulator();
    light.state.modes.set(1, false);

    await (await connect(light)).driver.apply(HIGH);

    expect(light.state.modeId).toBe(1);
  });

  it('stays off although the light reports its previous mode', async () => {
    const {driver, readings} = await connect(createIgpsportSimulator());

    await driver.apply('off');
    await driver.refresh();

    expect(readings.setting).toBe('off');
  });

  it('reports a button press more than 3 s after off', async () => {
    const light = createIgpsportSimulator();
    const {driver, readings} = await connect(light);
    await driver.apply('off');

    await jest.advanceTimersByTimeAsync(3001);
    light.pressButton(1);
    await jest.advanceTimersByTimeAsync(0);

    expect(readings.setting).toEqual(HIGH);
  });

  it.each([
    [1, 'fulfilled'],
    [2, 'rejected'],
  ])('after %i unanswered requests, a command is %s', async (count, status) => {
    const light = createIgpsportSimulator();
    const {driver} = await connect(light);
    light.state.ignoredRequestCount = count;

    const results = Promise.allSettled([driver.apply(HIGH)]);
    await jest.advanceTimersByTimeAsync(6000);

    expect(await results).toMatchObject([{status}]);
  });
});

describe('Flare RT', () => {
  it('reads 00 as off and 4b as 75 %', async () => {
    expect((await connect(createFlareSimulator())).readings).toMatchObject({
      setting: 'off',
      batteryPercent: 75,
    });
  });

  it.each([
    ['steady', 50, 0x05],
    ['steady', 51, 0x01],
    ['flash', 33, 0x3f],
    ['flash', 34, 0x08],
    ['flash', 66, 0x08],
    ['flash', 67, 0x07],
  ] as const)(
    'writes %s at %i %% as %i',
    async (mode, brightnessPct, expected) => {
      const light = createFlareSimulator();

      await (await connect(light)).driver.apply({mode, brightnessPct});

      expect(light.state.modeByte).toBe(expected);
    },
  );

  it.each([
    [0x07, {mode: 'flash', brightnessPct: 100}],
    [0x3e, 'unknown'],
  ])('reads %i as %j', async (modeByte, expected) => {
    const light = createFlareSimulator();
    light.state.modeByte = modeByte;

    expect((await connect(light)).readings.setting).toEqual(expected);
  });

  it('rejects a mode that it lacks', async () => {
    const {driver} = await connect(createFlareSimulator());

    await expect(driver.apply(HIGH)).rejects.toThrow('no level for mode high');
  });
});
