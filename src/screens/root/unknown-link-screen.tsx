import { router } from 'expo-router';
import { useEffect } from 'react';

/** A link that names no screen changes nothing. */
export function UnknownLinkScreen(): null {
  useEffect(() => router.back(), []);
  return null;
}
