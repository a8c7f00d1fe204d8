import type { Context } from './context';
import { createQueue } from './queue';
import { sessionValue } from './store';

/** Something that went wrong outside the app. A banner puts it into words. */
export type AppError =
  | 'load'
  | 'newerFormat'
  | 'unreadableState'
  | 'unreadableRun'
  | 'unreadablePurchase'
  | 'unreadableSettings'
  | 'unreadableTimer'
  | 'unreadableTimers'
  | 'saveState'
  | 'saveTimers'
  | 'alerts'
  | 'sound'
  | 'display'
  | 'icon'
  | 'surfaces'
  | 'open';

const errors = sessionValue<AppError[]>('errors', []);

export const getErrors = errors.get;
export const useErrors = errors.use;

export function reportError(context: Context, error: AppError): void {
  errors.set(context, [...new Set([...errors.get(context), error])]);
}

export function dismissError(context: Context, error: AppError): void {
  const others = errors.get(context).filter((other) => other !== error);
  errors.set(context, others);
}

/** Reports the error if the task fails, and dismisses it if it works. Resolves to true if it worked. */
export async function attempt(
  context: Context,
  error: AppError,
  task: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await task();
    dismissError(context, error);
    return true;
  } catch (cause) {
    context.services.log.error(cause);
    reportError(context, error);
    return false;
  }
}

/** Like `attempt`, for tasks that must not overlap. */
export function createQueuedAttempt(
  context: Context,
  error: AppError,
): (task: () => Promise<void>) => Promise<boolean> {
  const enqueue = createQueue();
  return (task) => attempt(context, error, () => enqueue(task));
}
