import { useCallback, useEffect, useRef, useState } from 'react';

import { useApp } from '@/state/use-app';

type Progress<Answer> =
  | { status: 'idle' | 'waiting' | 'failed'; answer?: undefined }
  | { status: 'answered'; answer: Answer };

type StoreRequest<Answer> = Progress<Answer> & {
  send(call: (signal: AbortSignal) => Promise<Answer>): void;
  /** Cancels the call if it is under way, and forgets its answer or failure. */
  reset(): void;
};

/** One call to the store at a time. A newer one cancels it, and so does leaving the screen. */
export function useStoreRequest<Answer>(): StoreRequest<Answer> {
  const { log } = useApp().services;
  const [progress, setProgress] = useState<Progress<Answer>>({ status: 'idle' });
  const latest = useRef<AbortController>(undefined);

  useEffect(() => () => latest.current?.abort(), []);

  const send = useCallback(
    (call: (signal: AbortSignal) => Promise<Answer>) => {
      latest.current?.abort();
      latest.current = new AbortController();
      const { signal } = latest.current;

      setProgress({ status: 'waiting' });
      call(signal).then(
        (answer) => {
          if (!signal.aborted) setProgress({ status: 'answered', answer });
        },
        (cause: unknown) => {
          if (signal.aborted) return;
          log.error(cause);
          setProgress({ status: 'failed' });
        },
      );
    },
    [log],
  );

  function reset(): void {
    latest.current?.abort();
    setProgress({ status: 'idle' });
  }

  return { ...progress, send, reset };
}
