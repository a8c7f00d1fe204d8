import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/root';
import type { App } from '@/state/app';

const { launchDevApp }: { launchDevApp: () => Promise<App> } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser can't load the phone's native modules
  Platform.OS === 'web' ? require('./in-browser') : require('./on-phone');

const launch = launchDevApp();
const routes = require.context('../src/app');

registerRootComponent(() => <Root launch={launch} routes={routes} />);
