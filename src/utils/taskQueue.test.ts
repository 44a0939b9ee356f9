import {createTaskQueue} from './taskQueue';

it('starts a task after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  void enqueueTask(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('first');
  });
  await enqueueTask(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('runs the next task after a rejection', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Disk full'))),
    enqueueTask(async () => 'written'),
  ]);

  expect(results).toMatchObject([{status: 'rejected'}, {value: 'written'}]);
});
