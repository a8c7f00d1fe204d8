import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '@/services/system';

export const random: Random = {
  uuid: randomUUID,
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
