import type { Context } from './context';
import { storedValue } from './store';

/**
 * The link of a received timer that someone went to buy Pro for. They pay in their browser, and the
 * system may end the app meanwhile.
 */
const receivedLink = storedValue('receivedLink', null);

export const getReceivedLink = receivedLink.get;

export function keepReceivedLink(context: Context, link: string): void {
  receivedLink.set(context, link);
}

export function forgetReceivedLink(context: Context): void {
  receivedLink.set(context, null);
}
