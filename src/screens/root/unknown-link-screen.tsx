import { router } from 'expo-router';
import { useEffect } from 'react';

/** A link that names no screen leads to the timer. */
export function UnknownLinkScreen(): null {
  useEffect(() => router.dismissTo('/'), []);
  return null;
}
