import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getReceivedLink } from '@/state/received-link';
import { useApp } from '@/state/use-app';

/**
 * Shows a received timer again if the app was ended while Pro was being bought for it, unless a
 * link has opened another screen.
 */
export function useReopenReceivedTimer(): void {
  const app = useApp();
  const navigation = useNavigation();
  // The imported `router` throws until the first render has finished.
  const router = useRouter();

  const reopen = useEffectEvent(() => {
    const link = getReceivedLink(app);
    if (link && navigation.isFocused()) router.navigate({ pathname: '/receive', params: { link } });
  });

  useEffect(() => reopen(), []);
}
