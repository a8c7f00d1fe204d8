export { SoundScreen as default } from '@/screens/settings/sound-screen';
