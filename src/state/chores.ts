import { atom, type ReadableAtom } from 'nanostores';

import type { Log } from '@/services/system';

/** Something that went wrong outside the app. A banner puts it into words. */
export type Problem =
  | 'load'
  | 'newerFormat'
  | 'unreadableTimer'
  | 'saveState'
  | 'saveTimers'
  | 'alerts'
  | 'sound'
  | 'display'
  | 'icon'
  | 'surfaces'
  | 'open';

/** Runs the slow work that no tap waits for, and keeps its failures for the person to see. */
export interface Chores {
  $problems: ReadableAtom<Problem[]>;
  report(problem: Problem): void;
  dismiss(problem: Problem): void;
  /** Runs a task once. Its failure raises the problem, and its success clears it. */
  attempt(problem: Problem, task: () => Promise<void>): void;
  /**
   * For a task that copies the present state to the outside. Gives back its trigger. Runs never
   * overlap, and any number of triggers during one run cause one more.
   */
  repeatable(problem: Problem, task: () => Promise<void>): () => void;
  /** The trigger of the repeatable task behind a problem. */
  retryOf(problem: Problem): (() => void) | undefined;
  /** Runs that task once more, and tells whether it worked. With no such task, it didn't. */
  succeeds(problem: Problem): Promise<boolean>;
  /** Resolves when nothing is left to do. */
  settled(): Promise<void>;
}

export function createChores(log: Log): Chores {
  const $problems = atom<Problem[]>([]);
  const triggers = new Map<Problem, () => Promise<void>>();
  const unfinished = new Set<Promise<void>>();

  function report(problem: Problem): void {
    if (!$problems.get().includes(problem)) $problems.set([...$problems.get(), problem]);
  }

  function dismiss(problem: Problem): void {
    if (!$problems.get().includes(problem)) return;
    $problems.set($problems.get().filter((other) => other !== problem));
  }

  async function run(problem: Problem, task: () => Promise<void>): Promise<void> {
    try {
      await task();
      dismiss(problem);
    } catch (cause) {
      log.error(cause);
      report(problem);
    }
  }

  function track(work: Promise<void>): void {
    unfinished.add(work);
    void work.then(() => unfinished.delete(work));
  }

  function repeatable(problem: Problem, task: () => Promise<void>): () => void {
    let latest = Promise.resolve();
    let isWaiting = false;

    function trigger(): Promise<void> {
      if (isWaiting) return latest;
      isWaiting = true;
      latest = latest.then(() => {
        isWaiting = false;
        return run(problem, task);
      });
      track(latest);
      return latest;
    }

    triggers.set(problem, trigger);
    return () => void trigger();
  }

  async function succeeds(problem: Problem): Promise<boolean> {
    const trigger = triggers.get(problem);
    await trigger?.();
    return trigger !== undefined && !$problems.get().includes(problem);
  }

  async function settled(): Promise<void> {
    while (unfinished.size > 0) await Promise.all(unfinished);
  }

  return {
    $problems,
    report,
    dismiss,
    attempt: (problem, task) => track(run(problem, task)),
    repeatable,
    retryOf: (problem) => triggers.get(problem),
    succeeds,
    settled,
  };
}
