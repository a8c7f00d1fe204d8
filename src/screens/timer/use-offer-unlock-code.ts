import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePurchase } from '@/state/purchase';
import { useRun } from '@/state/run';

/**
 * Offers the code to a buyer whose payment was confirmed with the Upgrade sheet closed. It never
 * covers a running timer, nor its finish.
 */
export function useOfferUnlockCode(): void {
  const purchase = usePurchase();
  const { progress } = useRun();
  const isDue = purchase.status === 'paid' && purchase.isCodeUnseen && progress.status === 'idle';

  useFocusEffect(
    useCallback(() => {
      if (isDue) router.navigate('/upgrade');
    }, [isDue]),
  );
}
