import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as z from 'zod/mini';

import { registerAndroidCommands } from '@/android-commands';
import { createDeviceServices } from '@/device/device-services';
import { Root } from '@/root';
import { launchApp } from '@/state/app';

const { backendUrl } = z
  .object({ backendUrl: z.string('Set BACKEND_URL when building the app') })
  .parse(Constants.expoConfig?.extra);

// Launched outside React, because Android's tiles and notification buttons need it with no screen.
const launch = launchApp(createDeviceServices(backendUrl));
const routes = require.context('./app');

registerAndroidCommands(launch);
registerRootComponent(() => <Root launch={launch} routes={routes} />);
