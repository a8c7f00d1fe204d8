import { usePathname } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';

import { useTapGuard } from '@/ui/tap-guard';

/** When a tap opens or closes a screen, a second tap must not land on the one that then shows. */
export function useGuardScreenChanges(): void {
  const tapGuard = useTapGuard();
  const pathname = usePathname();
  const previousPathname = useRef(pathname);

  useLayoutEffect(() => {
    if (pathname !== previousPathname.current) tapGuard.start();
    previousPathname.current = pathname;
  }, [pathname, tapGuard]);
}
