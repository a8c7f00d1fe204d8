import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { sessionValue } from '@/state/store';
import { useApp } from '@/state/use-app';

import { DOUBLE_TAP_MS } from './double-tap';
import { IconButton } from './icon-button';

/** Every sheet has its Close in the same place, so a double tap would close the one beneath too. */
const isSheetClosing = sessionValue('isSheetClosing', false);

/** For the header of a sheet's first screen. */
export function CloseButton(): ReactNode {
  const app = useApp();
  const { t } = useLingui();

  function close(): void {
    if (isSheetClosing.get(app)) return;
    isSheetClosing.set(app, true);
    app.services.clock.wakeAfter(DOUBLE_TAP_MS, () => isSheetClosing.set(app, false));
    router.back();
  }

  return <IconButton label={t`Close`} icon={X} onPress={close} />;
}
