import {shareSubscription} from './shareSubscription';

function createSource() {
  const unsubscribe = jest.fn();
  const source = jest.fn((_onValue: (value: number) => void) => unsubscribe);
  return {source, unsubscribe, subscribe: shareSubscription(source)};
}

it('delivers a value of one subscription to every subscriber', () => {
  const {source, subscribe} = createSource();
  const listener = jest.fn();
  subscribe(listener, jest.fn());
  subscribe(listener, jest.fn());

  source.mock.calls[0][0](7);

  expect(listener.mock.calls).toEqual([[7], [7]]);
});

it('stays subscribed when one of two subscribers unsubscribes twice', () => {
  const {unsubscribe, subscribe} = createSource();
  const unsubscribeFirst = subscribe(jest.fn(), jest.fn());
  subscribe(jest.fn(), jest.fn());

  unsubscribeFirst();
  unsubscribeFirst();

  expect(unsubscribe).not.toHaveBeenCalled();
});

it('unsubscribes with the last subscriber', () => {
  const {unsubscribe, subscribe} = createSource();

  subscribe(jest.fn(), jest.fn())();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
