import type { Cell } from 'tinybase/store';
import { useCell } from 'tinybase/ui-react';

import type { Context } from './context';
import type { StoredValues } from './stored-values';

/** A typed cell of the store. The module that owns it keeps it private, and exports its actions. */
interface StoreValue<T> {
  /** TinyBase gives a new object at each call, so never compare two by reference. */
  get(context: Context): T;
  set(context: Context, value: T): void;
  update(context: Context, change: (value: T) => T): void;
  use(): T;
  onChange(context: Context, listener: (value: T, previous: T) => void): void;
}

/** A value that is saved to the device whenever it changes. */
export function storedValue<Id extends keyof StoredValues>(
  id: Id,
  initial: StoredValues[Id],
): StoreValue<StoredValues[Id]> {
  return storeValue('state', id, initial);
}

/** A value that lasts only as long as the process. */
export function sessionValue<T>(id: string, initial: T): StoreValue<T> {
  return storeValue('session', id, initial);
}

function storeValue<T>(table: string, id: string, initial: T): StoreValue<T> {
  const typed = (cell: unknown): T => (cell === undefined ? initial : (cell as T));
  function get({ store }: Context): T {
    return typed(store.getCell(table, id, 'value'));
  }

  function set({ store }: Context, value: T): void {
    store.setCell(table, id, 'value', value as Cell);
  }

  return {
    get,
    set,
    update: (context, change) => set(context, change(get(context))),
    use: () => typed(useCell(table, id, 'value')),
    onChange({ store }, listener) {
      store.addCellListener(table, id, 'value', (_store, _table, _id, _cell, value, previous) => {
        // TinyBase drops a write that is made inside a listener, so ours run just after it.
        void Promise.resolve().then(() => listener(typed(value), typed(previous)));
      });
    },
  };
}
