import type { Cancel } from '@/services/system';

/** A state of the stand-in phone that the app can listen to. */
export interface Observable<T> {
  get(): T;
  set(value: T): void;
  listen(listener: () => void): Cancel;
}

export function observable<T>(initial: T): Observable<T> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
