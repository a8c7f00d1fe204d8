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
  /** Sharing, copying, or opening the system's settings. */
  | 'systemAction';

const errors = sessionValue<AppError[]>('errors', []);

export const getErrors = errors.get;
export const useErrors = errors.use;

export function reportError(context: Context, error: AppError): void {
  errors.update(context, (all) => [...new Set([...all, error])]);
}

export function dismissError(context: Context, error: AppError): void {
  errors.update(context, (all) => all.filter((other) => other !== error));
}

/** Reports the error if the task fails, and dismisses it if not. Resolves to whether it worked. */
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
