import type { Box, Shape, SystemText } from '@/faces/scene';
import { shapeSvg } from '@/faces/svg';

export function place(element: HTMLElement, { x, y, width, height }: Box): void {
  element.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px`;
}

/** Shapes hold only numbers, paths and colours, so nothing that a person typed becomes markup. */
export function drawShapes(element: HTMLElement, box: Box, shapes: Shape[]): void {
  const viewBox = [box.x, box.y, box.width, box.height].join(' ');
  element.innerHTML = `<svg viewBox="${viewBox}">${shapes.map(shapeSvg).join('')}</svg>`;
}

/** Real text, so that the browser shapes and orders any script. */
export function appendText(container: HTMLElement, line: SystemText): void {
  const { text, box, fontSize, fontWeight, color } = line;
  const paragraph = container.appendChild(document.createElement('p'));
  place(paragraph, box);
  Object.assign(paragraph.style, { fontSize: `${fontSize}px`, fontWeight, color });

  const words = paragraph.appendChild(document.createElement('bdi'));
  words.textContent = text;
  // The scene only estimates a text's width, so one that turns out wider is shrunk to fit.
  words.style.transform = `scale(${Math.min(1, box.width / words.offsetWidth)})`;
}
