export { SheetLayout as default } from '@/screens/root/sheet-layout';

// A link to a screen of this sheet has the sheet's first screen beneath it.
export const unstable_settings = { anchor: 'index' };
