export { StartLinkScreen as default } from '@/screens/root/start-link-screen';
