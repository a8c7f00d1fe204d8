import { createQueue } from './queue';
import { pass } from '../../dev/testing/launch';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

const slowTask = () => new Promise<void>((resolve) => setTimeout(resolve, 100));

test('a task does not start before the one ahead of it has ended', async () => {
  const enqueue = createQueue();
  const second = jest.fn();

  void enqueue(slowTask);
  void enqueue(second);
  await pass(99);

  expect(second).not.toHaveBeenCalled();
});

test('a task that is asked for three times while it runs, runs once more', async () => {
  const enqueue = createQueue();
  const task = jest.fn(slowTask);
  void enqueue(task);
  await pass(10);

  for (let count = 0; count < 3; count += 1) void enqueue(task);
  await pass(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a task that fails does not stop the next', async () => {
  const enqueue = createQueue<string>();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('The disk is full'))),
    enqueue(async () => 'saved'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
