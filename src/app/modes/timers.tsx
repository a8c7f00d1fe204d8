export { MyTimersScreen as default } from '@/screens/my-timers/my-timers-screen';
