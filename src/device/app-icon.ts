import { requireNativeModule } from 'expo';

import type { IconId } from '@/core/settings';
import type { AppIcon } from '@/services/interaction';

interface AppIconModule {
  setIcon(iconId: IconId): Promise<void>;
}

export function createAppIcon(): AppIcon {
  const native = requireNativeModule<AppIconModule>('AppIcon');
  return { set: (iconId) => native.setIcon(iconId) };
}
