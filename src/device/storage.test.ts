import { DamagedTableError } from '@/services/storage';

import { createStorage } from './storage';
import { damageTable, replaceSqliteFile } from '../../dev/testing/expo-sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('../../dev/testing/expo-sqlite'));

const storage = createStorage();

test('a new database reads as empty, with no error', async () => {
  await replaceSqliteFile();

  expect(await storage.read('timers')).toEqual({});
});

test('written rows come back as the same text', async () => {
  await replaceSqliteFile();
  const rows = { "a') OR ('1": '1', b: '{"name":"\'; DROP TABLE timers; 💪"}' };

  await storage.write('timers', rows);

  expect(await storage.read('timers')).toEqual(rows);
});

test('a write leaves the rows that it doesn’t name', async () => {
  await replaceSqliteFile();
  await storage.write('timers', { a: '1', b: '2' });

  await storage.write('timers', { b: '3' });

  expect(await storage.read('timers')).toEqual({ a: '1', b: '3' });
});

test('a row with no text is deleted, and no other', async () => {
  await replaceSqliteFile();
  await storage.write('timers', { a: '1', b: '2' });

  await storage.write('timers', { a: undefined });

  expect(await storage.read('timers')).toEqual({ b: '2' });
});

test('a write that SQLite refuses rejects', async () => {
  const file = await replaceSqliteFile();
  file.run('PRAGMA query_only = ON');

  await expect(storage.write('timers', { a: '1' })).rejects.toThrow('readonly');
});

test('a read that SQLite refuses rejects', async () => {
  const file = await replaceSqliteFile();
  file.close();

  await expect(storage.read('timers')).rejects.toBeDefined();
});

describe('a damaged table', () => {
  beforeEach(async () => {
    await replaceSqliteFile();
    await storage.write('timers', { a: '1' });
    await damageTable('timers');
  });

  test('is reported as damaged', async () => {
    await expect(storage.read('timers')).rejects.toThrow(DamagedTableError);
  });

  test('gives way to a new one that can be written to', async () => {
    await Promise.allSettled([storage.read('timers')]);

    await storage.write('timers', { b: '2' });

    expect(await storage.read('timers')).toEqual({ b: '2' });
  });
});
