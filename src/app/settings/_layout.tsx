export { SheetLayout as default } from '@/screens/root/sheet-layout';
