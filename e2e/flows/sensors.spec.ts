import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {addSensor} from '../support/ringActions';

test('an indoor ride records measured power and heart rate without GPS', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const {api} = await signInNewRider({}, {gpsSignal: 'none'});
  await pressButton(page, 'Devices');
  await addSensor(page, 'Power 0832');
  await addSensor(page, 'HR Strap 4F21');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start ride');
  await pressButton(page, 'Start without GPS');

  await phone.ride(120);
  const id = await phone.evaluate(({services}) => services.recorder.save());

  const params = {path: {id: id!}};
  await expect
    .poll(
      async () =>
        (await api.GET('/rides/{id}', {params}).catch(() => null))?.data,
    )
    .toMatchObject({
      analysisState: 'complete',
      powerSource: 'measured',
      distanceM: 0,
      avgHr: expect.any(Number),
    });
});
