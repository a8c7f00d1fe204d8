import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import * as z from 'zod/mini';

import { parseJson } from '@/core/parse-json';
import type { InstallRecord } from '@/services/storage';

const KEY = 'firstLaunchAt';

// A voice action can launch the app while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const installRecord: InstallRecord = {
  readFirstLaunch: async () => parseJson(z.number(), (await getItemAsync(KEY, OPTIONS)) ?? ''),
  writeFirstLaunch: (at) => setItemAsync(KEY, JSON.stringify(at), OPTIONS),
};
