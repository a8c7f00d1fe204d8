import type { BackgroundGradient, FaceColors } from '@/faces/colors';
import type { Scene, Size, SystemText } from '@/faces/scene';
import { nextGradientId, shapeSvg } from '@/faces/svg';

export function sceneSvg({ sprites, texts }: Pick<Scene, 'sprites' | 'texts'>): string {
  return [...sprites.flatMap(({ shapes }) => shapes.map(shapeSvg)), ...texts.map(textSvg)].join('');
}

export function backdropSvg({ background, gradients }: FaceColors, size: Size, radius = 0): string {
  const fill = (paint: string): string =>
    `<rect width="${size.width}" height="${size.height}" rx="${radius}" fill="${paint}"/>`;
  const layers = gradients.map((gradient) => {
    const id = nextGradientId();
    return gradientSvg(id, gradient) + fill(`url(#${id})`);
  });
  return fill(background) + layers.join('');
}

function textSvg({ text, box, fontSize, fontWeight, color }: SystemText): string {
  const place = `x="${box.x + box.width / 2}" y="${box.y + box.height / 2}"`;
  const font = `font-family="Inter, Helvetica, Arial" font-size="${fontSize}" font-weight="${fontWeight}"`;
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text ${place} ${font} fill="${color}" text-anchor="middle" dominant-baseline="central">${escaped}</text>`;
}

function gradientSvg(id: string, { direction, colors, locations }: BackgroundGradient): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${locations[index]}" stop-color="${color}"/>`,
  );
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}
