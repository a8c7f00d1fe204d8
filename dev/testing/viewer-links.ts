import { openLink, type TimerView, viewAt } from '../../viewer/view';

/** The instant that these links count from. */
export const T = 1_718_000_000_000;

export const TEN_MINUTES = `v=1&p=,600,&t=${T}&st=running&r=600000`;
export const INTERVALS = `v=1&p=Work,20,&p=Rest,10,&n=2&t=${T}&st=running&r=20000`;

/** What the viewer makes of a link, this long after `T`. */
export function viewAfter(fragment: string, ms: number): TimerView {
  const link = openLink(fragment);
  if (!link) throw new Error(`The link is invalid: ${fragment}`);
  return viewAt(link, T + ms);
}
