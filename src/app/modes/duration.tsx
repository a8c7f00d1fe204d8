export { DurationScreen as default } from '@/screens/modes/duration-screen';
