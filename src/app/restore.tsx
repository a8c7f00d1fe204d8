export { RestoreScreen as default } from '@/screens/upgrade/restore-screen';
