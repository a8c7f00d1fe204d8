import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { registerAndroidCommands } from '@/android-commands';
import { createDeviceServices } from '@/device/device-services';
import { type App, launchApp } from '@/state/app';

import { devEntitlements, devServerUrl } from './backend';
import { devCommands } from './commands';
import { createFakeStore } from './stand-ins/fake-store';

/** A development build has the phone's real services, except for the store. */
export async function launchDevApp(): Promise<App> {
  const backendUrl = devServerUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
  const fakeStore = { ...createFakeStore(), entitlement: { purchased: true } };
  const launch = launchApp({
    ...createDeviceServices(backendUrl),
    entitlements: devEntitlements(fakeStore, backendUrl),
  });
  registerAndroidCommands(launch);

  const app = await launch;
  const commands = Object.entries(devCommands(app, fakeStore));
  await registerDevMenuItems(commands.map(([name, callback]) => ({ name, callback })));
  return app;
}
