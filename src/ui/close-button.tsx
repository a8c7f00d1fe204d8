import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';
import { useTapGuard } from './tap-guard';

/** For the header of a sheet's first screen. */
export function CloseButton(): ReactNode {
  const { t } = useLingui();
  const close = useCloseSheet();

  return <IconButton label={t`Close`} icon={X} onPress={close} />;
}

export function useCloseSheet(): () => void {
  const tapGuard = useTapGuard();

  return () => {
    if (tapGuard.isOn()) return;
    // A second tap can come before the screen has changed, and would close the sheet beneath.
    tapGuard.start();
    router.back();
  };
}
