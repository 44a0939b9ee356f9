import {RING_VARIANTS} from '../../../dev/simulators/ring/variants';
import {createHarness} from '../__tests__/devicesHarness';
import {BULK_TYPES, OPCODES} from './frames';
import {ALL_KINDS, getKinds, LAST_NIGHT} from './__tests__/nights';

describe('a fault', () => {
  async function syncWithFault(
    fault: Parameters<ReturnType<typeof createHarness>['ring']['setFault']>[0],
  ) {
    const harness = createHarness({variant: RING_VARIANTS.multiDay});
    harness.ring.record([LAST_NIGHT]);
    harness.ring.setFault(fault);
    await harness.pairRing();
    return harness;
  }

  const targets = {
    hr: OPCODES.heartRateHistory,
    hrv: OPCODES.hrvHistory,
    ...BULK_TYPES,
  };
  const cases = Object.entries(targets).flatMap(([name, target]) =>
    (
      ['missingFrame', 'corruptFrame', 'noResponse', 'disconnection'] as const
    ).map(kind => ({name, target, kind})),
  );

  it.each(cases)(
    '$kind in the $name response loses nothing',
    async ({kind, target}) => {
      const {getLastUpload} = await syncWithFault({kind, target, count: 1});

      expect(getKinds(getLastUpload())).toEqual(ALL_KINDS);
      expect(getLastUpload().sleepSessions).toHaveLength(1);
    },
  );

  it('that persists for one history leaves the others', async () => {
    const {devices, getLastUpload} = await syncWithFault({
      kind: 'noResponse',
      target: targets.hrv,
      count: Infinity,
    });

    expect(getKinds(getLastUpload())).toEqual(['hr', 'spo2', 'temp']);
    expect(devices.ring.getState().failedKinds).toEqual(['hrv']);
  });

  it('that drops the link saves what was read before it', async () => {
    const {uploads} = await syncWithFault({
      kind: 'disconnection',
      target: targets.spo2,
      count: 1,
    });

    expect(getKinds(uploads.enqueueData.mock.calls[0]![1])).toEqual([
      'hr',
      'hrv',
    ]);
  });

  it('of the storage does not count as a sync', async () => {
    const {devices, uploads, pairRing, getPairedRing} = createHarness();
    uploads.enqueueData.mockRejectedValue(new Error('ENOSPC'));

    await pairRing();

    expect(devices.ring.getState().hasSaveFailed).toBe(true);
    expect(getPairedRing()?.lastSyncMs).toBeNull();
  });
});
