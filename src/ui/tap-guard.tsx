import { createContext, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from './double-tap';

interface Guard {
  /** Call this when a tap moves or uncovers other controls. */
  start(): void;
  isOn(): boolean;
}

const GuardContext = createContext<Guard | null>(null);

interface Props {
  /** For a screen that opens under the finger. */
  startsOn?: boolean;
  children: ReactNode;
}

/** Covers a screen for a moment on request, so that a double tap can't hit two different things. */
export function TapGuard({ startsOn = false, children }: Props): ReactNode {
  const [isOn, setIsOn] = useState(startsOn);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const guard = useMemo<Guard>(
    () => ({
      start() {
        setIsOn(true);
        clearTimeout(timeout.current);
        timeout.current = setTimeout(() => {
          timeout.current = undefined;
          setIsOn(false);
        }, DOUBLE_TAP_MS);
      },
      isOn: () => timeout.current !== undefined,
    }),
    [],
  );

  useEffect(() => {
    if (startsOn) guard.start();
  }, [startsOn, guard]);

  return (
    <GuardContext value={guard}>
      {children}
      {isOn && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />}
    </GuardContext>
  );
}

export function useTapGuard(): Guard {
  const guard = use(GuardContext);
  if (!guard) throw new Error('useTapGuard needs a TapGuard above it');
  return guard;
}
