export { BackgroundColorScreen as default } from '@/screens/settings/color-screen';
