type Task<T> = () => Promise<T>;

/**
 * Runs tasks one at a time, in order. A task that is already waiting is not added again, so ten
 * fast taps cause one more run of it, on the latest state.
 */
export function createQueue<T = void>(): (task: Task<T>) => Promise<T> {
  const waiting = new Map<Task<T>, Promise<T>>();
  let last: Promise<unknown> = Promise.resolve();

  return function enqueue(task) {
    const result =
      waiting.get(task) ??
      last.then(() => {
        waiting.delete(task);
        return task();
      });
    waiting.set(task, result);
    last = Promise.allSettled([last, result]).then(() => undefined);
    return result;
  };
}
