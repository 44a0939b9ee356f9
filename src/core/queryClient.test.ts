import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createFakeNetwork} from '../../dev/fakes/network';
import {createQueryClient} from './queryClient';

it.each([
  ['inactive', true],
  ['background', false],
])('maps the app state %s to a focus of %s', (appState, isFocused) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  createQueryClient(createFakeNetwork());

  addEventListener.mock.lastCall[1](appState);

  expect(focusManager.isFocused()).toBe(isFocused);
});
