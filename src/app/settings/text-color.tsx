export { TextColorScreen as default } from '@/screens/settings/color-screen';
