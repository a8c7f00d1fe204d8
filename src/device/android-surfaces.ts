import { requireNativeModule } from 'expo';

import type { SystemSurfaces } from '@/services/system-surfaces';
import { buildPlan } from '@/surfaces/android/build-plan';

interface AndroidSurfacesModule {
  show(planJson: string): Promise<void>;
}

export function createAndroidSurfaces(): SystemSurfaces {
  const native = requireNativeModule<AndroidSurfacesModule>('AndroidSurfaces');
  return {
    show: (snapshot) => native.show(JSON.stringify(buildPlan(snapshot, Date.now()))),
    // Commands run in the app itself, so the surfaces keep no run of their own.
    readRun: () => undefined,
    onRunChanged: () => undefined,
  };
}
