import { onChange } from './on-change';

export function byId(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}

/** Gives a function that sets the text of the element with this id. */
export function textSetter(id: string): (text: string) => void {
  const node = byId(id).appendChild(new Text());
  return onChange((text) => {
    node.data = text;
  });
}
