import type { Reading } from '@/core/reading';

/** For pictures of a face, which have no run behind them. */
export const SAMPLE_READINGS = {
  running: { status: 'running', seconds: 1500, time: '25:00', label: '' },
  finished: { status: 'finished', seconds: 0, time: '00:00', label: '' },
  overtime: { status: 'overtime', seconds: 42, time: '00:42', label: '' },
} satisfies Record<string, Reading>;
