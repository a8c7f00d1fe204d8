import { Resvg } from '@resvg/resvg-js';

import type { FaceColors, Wash } from '@/faces/colors';
import type { Fade, Scene, Shape, Size, SystemText } from '@/faces/scene';

let gradientCount = 0;

export function svgDocument(content: string, { width, height }: Size): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

export function toPng(content: string, size: Size): Buffer {
  return new Resvg(svgDocument(content, size)).render().asPng();
}

export function sceneSvg({ sprites, texts }: Pick<Scene, 'sprites' | 'texts'>): string {
  return [...sprites.flatMap(({ shapes }) => shapes.map(shapeSvg)), ...texts.map(textSvg)].join('');
}

export function backdropSvg({ background, washes }: FaceColors, size: Size, radius = 0): string {
  const fill = (paint: string): string =>
    `<rect width="${size.width}" height="${size.height}" rx="${radius}" fill="${paint}"/>`;
  const layers = washes.map((wash) => {
    const id = nextGradientId();
    return washSvg(id, wash) + fill(`url(#${id})`);
  });
  return fill(background) + layers.join('');
}

function textSvg({ text, frame, fontSize, fontWeight, color }: SystemText): string {
  const place = `x="${frame.x + frame.width / 2}" y="${frame.y + frame.height / 2}"`;
  const font = `font-family="Inter, Helvetica, Arial" font-size="${fontSize}" font-weight="${fontWeight}"`;
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text ${place} ${font} fill="${color}" text-anchor="middle" dominant-baseline="central">${escaped}</text>`;
}

export function shapeSvg({ path, color, opacity, fade, strokeWidth, x, y, scale }: Shape): string {
  const id = nextGradientId();
  const paint = fade ? `url(#${id})` : color;
  const brush = strokeWidth
    ? `fill="none" stroke="${paint}" stroke-opacity="${opacity}" stroke-width="${strokeWidth}" stroke-linejoin="round"`
    : `fill="${paint}" fill-opacity="${opacity}"`;
  const gradient = fade ? fadeSvg(id, color, fade) : '';
  return `${gradient}<path d="${path}" transform="translate(${x} ${y}) scale(${scale})" ${brush}/>`;
}

function fadeSvg(id: string, color: string, fade: Fade): string {
  const stops = fade.opacities.map(
    (opacity, index, { length }) =>
      `<stop offset="${index / (length - 1)}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const [tag, geometry] =
    fade.kind === 'vertical'
      ? ['linearGradient', `x2="0" y1="${fade.top}" y2="${fade.bottom}"`]
      : ['radialGradient', `cx="${fade.x}" cy="${fade.y}" r="${fade.radius}"`];
  return `<${tag} id="${id}" gradientUnits="userSpaceOnUse" ${geometry}>${stops.join('')}</${tag}>`;
}

function washSvg(id: string, { direction, colors, locations }: Wash): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${locations[index]}" stop-color="${color}"/>`,
  );
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

function nextGradientId(): string {
  gradientCount += 1;
  return `gradient-${gradientCount}`;
}
