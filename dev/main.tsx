import { Root } from '@/root';
import type { App } from '@/state/app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Required and not imported, because a browser can't even load the phone's native modules.
const { launchDevApp }: { launchDevApp: () => Promise<App> } =
  Platform.OS === 'web' ? require('./in-browser') : require('./on-phone');

const launch = launchDevApp();
const routes = require.context('../src/app');

registerRootComponent(() => <Root launch={launch} routes={routes} />);
