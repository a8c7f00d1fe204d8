import { createStore } from 'tinybase/store';

import { createStorage } from './storage';
import { replaceSqliteFile } from '../../dev/testing/expo-sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('../../dev/testing/expo-sqlite'));

function connect(rows = {}) {
  const store = createStore().setTable('timers', rows);
  return { store, ...createStorage().connect('timers', store) };
}

async function reload() {
  const { store, load } = connect();
  await load();
  return store.getTable('timers');
}

test('a new database loads as empty, with no error', async () => {
  await replaceSqliteFile();

  expect(await reload()).toEqual({});
});

test('saved rows come back as the same text', async () => {
  await replaceSqliteFile();
  const rows = { a: { json: '1' }, b: { json: '{"name":"\'; DROP TABLE timers; 💪"}' } };

  await connect(rows).save();

  expect(await reload()).toEqual(rows);
});

test('deleting the last row is saved too', async () => {
  await replaceSqliteFile();
  const { store, save } = connect({ a: { json: '1' } });
  await save();

  store.delRow('timers', 'a');
  await save();

  expect(await reload()).toEqual({});
});

test('a save that SQLite refuses rejects', async () => {
  const file = await replaceSqliteFile();
  file.run('PRAGMA query_only = ON');

  await expect(connect({ a: { json: '1' } }).save()).rejects.toThrow('could not be');
});

test('a load that SQLite refuses rejects', async () => {
  const file = await replaceSqliteFile();
  file.close();

  await expect(reload()).rejects.toThrow('could not be');
});
