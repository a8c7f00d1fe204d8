import type { SystemSurfaces } from '@/services/system-surfaces';
import { buildPlan } from '@/surfaces/android/build-plan';

import { requireSurfacesModule } from './android-surfaces-module';

export function createAndroidSurfaces(): SystemSurfaces {
  const native = requireSurfacesModule();
  return {
    show: (snapshot) => native.show(JSON.stringify(buildPlan(snapshot, Date.now()))),
    // Commands run in the app itself, so the surfaces keep no run of their own.
    readRun: () => undefined,
    onRunChanged: () => undefined,
  };
}
