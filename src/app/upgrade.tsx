export { UpgradeScreen as default } from '@/screens/upgrade/upgrade-screen';
