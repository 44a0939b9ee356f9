import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestUser, renderScreen} from '../../../dev/testing';
import {billing} from '../../platform/native/billing';
import {RideModeScreen} from './RideModeScreen';

async function pressControl(role: 'button' | 'checkbox', name: string) {
  await fireEventAsync.press((await screen.findAllByRole(role, {name}))[0]!);
}

it.each([
  ['purchased', /Ride Mode is yours/],
  ['cancelled', /Purchase cancelled/],
  ['failed', /couldn’t complete the purchase/],
  ['unavailable', /Purchases are unavailable/],
] as const)('explains the purchase result %s', async (result, expectedText) => {
  const {platform} = await renderScreen(RideModeScreen);
  platform.billing.setPurchaseResult(result);

  await pressControl('button', 'Buy Ride Mode');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('reports purchases as unavailable in a release build', async () => {
  expect(await billing.purchase('ride_mode')).toBe('unavailable');
});

it('adds a chosen field to the display', async () => {
  await renderScreen(RideModeScreen, {
    user: createTestUser({entitlements: ['ride_mode']}),
  });

  await pressControl('checkbox', 'Climbed');

  expect(screen.getByLabelText('Climbed: 0 m')).toBeOnTheScreen();
});
