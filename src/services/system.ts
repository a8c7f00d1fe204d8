import type { EpochMs } from '@/core/time';

export type Cancel = () => void;

export interface Clock {
  now(): EpochMs;
  wakeAfter(delayMs: number, wake: () => void): Cancel;
}

/** In front, the app sounds its own alerts. In the background, the system does. */
export interface AppState {
  isInFront(): boolean;
  /** When the process began, which is some time before the JavaScript does. */
  launchedAt(): EpochMs;
  onChange(listener: () => void): void;
}

export interface Power {
  isPluggedIn(): Promise<boolean>;
  onChange(listener: () => void): void;
}

export interface Language {
  /** BCP 47 tags, the favourite first. */
  preferredTags(): string[];
  /** "15:42" or "3:42 PM", as the person has set their phone. */
  formatClockTime(at: EpochMs): string;
}

/** Both come from a cryptographically secure generator. */
export interface Random {
  uuid(): string;
  bytes(count: number): Uint8Array;
}

/** For developers, on the device only. */
export interface Log {
  error(cause: unknown): void;
}
