import type { IconId } from '@/core/settings';

export interface Display {
  keepAwake(isOn: boolean): Promise<void>;
  /** Unlocked, the screen turns with the phone. */
  lockLandscape(isLocked: boolean): Promise<void>;
}

export interface AppIcon {
  /** Does nothing when that icon is already in use. */
  set(iconId: IconId): Promise<void>;
}

export interface Question {
  title: string;
  message: string;
  /** The answer that loses something. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
}

export interface Sharing {
  /** Where the viewer is served, with no trailing slash. */
  viewerUrl: string;
  copy(text: string): Promise<void>;
  /** Opens the system's share sheet. Resolves to false if it was dismissed, which only iOS tells. */
  share(text: string): Promise<boolean>;
}

export interface Browser {
  open(url: string): Promise<void>;
}
