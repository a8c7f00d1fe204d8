export { ReceiveScreen as default } from '@/screens/receive/receive-screen';
