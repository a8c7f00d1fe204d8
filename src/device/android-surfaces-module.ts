import { requireNativeModule } from 'expo';

interface AndroidSurfacesModule {
  show(planJson: string): Promise<void>;
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export function requireSurfacesModule(): AndroidSurfacesModule {
  return requireNativeModule<AndroidSurfacesModule>('AndroidSurfaces');
}
