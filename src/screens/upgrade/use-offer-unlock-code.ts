import { useStore } from '@nanostores/react';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@/state/use-app';

/**
 * For the timer screen. Offers the code to a buyer whose payment was confirmed with the Upgrade
 * sheet closed. It never covers a running timer, nor its finish.
 */
export function useOfferUnlockCode(): void {
  const { state } = useApp();
  const { isCodeUnseen } = useStore(state.$purchase);
  const { progress } = useStore(state.$run);
  const isDue = isCodeUnseen && progress.status === 'idle';

  useFocusEffect(
    useCallback(() => {
      if (isDue) router.navigate('/upgrade');
    }, [isDue]),
  );
}
