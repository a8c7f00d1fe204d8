import { useRouter } from 'expo-router';
import { useEffect } from 'react';

/** A link that names no screen changes nothing. */
export function UnknownLinkScreen(): null {
  // On a cold launch, the imported `router` throws until the first render has finished.
  const router = useRouter();
  useEffect(() => router.back(), [router]);
  return null;
}
