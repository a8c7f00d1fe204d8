export { UnknownLinkScreen as default } from '@/screens/root/unknown-link-screen';
