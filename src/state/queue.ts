type Task<T> = () => Promise<T>;

/**
 * Runs tasks one at a time, in order. A task that is already waiting is not added again, so ten
 * fast taps cause one more run of it, on the latest state.
 */
export function createQueue<T = void>(): (task: Task<T>) => Promise<T> {
  const waiting = new Map<Task<T>, Promise<T>>();
  let last: Promise<unknown> = Promise.resolve();

  return function enqueue(task) {
    const pending = waiting.get(task);
    if (pending) return pending;

    const result = last.then(() => {
      waiting.delete(task);
      return task();
    });
    waiting.set(task, result);
    // A task's failure goes to its caller, and doesn't stop the tasks after it.
    last = Promise.allSettled([result]);
    return result;
  };
}
