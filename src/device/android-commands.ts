import { AppRegistry, Linking, ToastAndroid } from 'react-native';

import { type CommandedApp, createCommandTask } from '@/surfaces/android/command-task';

/** Only Android's CommandService ever starts this task. */
export function registerAndroidCommands(launch: Promise<CommandedApp>): void {
  AppRegistry.registerHeadlessTask('TimerCommand', () =>
    createCommandTask(launch, {
      toast: (text) => ToastAndroid.show(text, ToastAndroid.LONG),
      open: (link) => Linking.openURL(link),
      logError: console.error,
    }),
  );
}
