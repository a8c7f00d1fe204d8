export { RootLayout as default } from '@/screens/root/root-layout';

// A link to any screen has the timer beneath it.
export const unstable_settings = { anchor: 'index' };
