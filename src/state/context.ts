import type { I18n } from '@lingui/core';
import type { Store } from 'tinybase/store';

import type { Services } from '@/services/services';

/** What every action and listener works with. */
export interface Context {
  store: Store;
  services: Services;
  i18n: I18n;
}
