import fc from 'fast-check';
import {getHrZoneRanges, getPowerZoneIndex, getPowerZoneRanges} from './zones';

it('lists the power zones of a 200 W FTP', () => {
  expect(getPowerZoneRanges(200).map(({min, max}) => [min, max])).toEqual([
    [0, 108],
    [109, 150],
    [151, 180],
    [181, 210],
    [211, 240],
    [241, 300],
    [301, null],
  ]);
});

it('lists the heart-rate zones of a 185 bpm maximum', () => {
  expect(getHrZoneRanges(185).map(({min}) => min)).toEqual([
    93, 111, 130, 148, 167,
  ]);
});

it('assigns each wattage to the zone whose range holds it', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 50, max: 600}),
      fc.nat(1200),
      (ftpW, powerW) => {
        const {min, max} =
          getPowerZoneRanges(ftpW)[getPowerZoneIndex(powerW, ftpW)];

        expect(powerW).toBeGreaterThanOrEqual(min);
        expect(powerW).toBeLessThanOrEqual(max ?? Infinity);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
