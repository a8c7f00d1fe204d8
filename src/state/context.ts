import type { I18n } from '@lingui/core';

import type { Services } from '@/services/services';

import type { Chores } from './chores';
import type { State } from './state';

/** What every action and listener works with. */
export interface Context {
  state: State;
  services: Services;
  chores: Chores;
  i18n: I18n;
}
