import type { BackgroundGradient, FaceColors } from './colors';
import type { Fade, Scene, Shape, Size, SystemText } from './scene';

// Scenes as SVG markup, for the viewer and for the scripts that make pictures.

let gradientCount = 0;

export function sceneSvg({ sprites, texts }: Pick<Scene, 'sprites' | 'texts'>): string {
  return [...sprites.flatMap(({ shapes }) => shapes.map(shapeSvg)), ...texts.map(textSvg)].join('');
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

function gradientSvg(id: string, { direction, colors, locations }: BackgroundGradient): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${locations[index]}" stop-color="${color}"/>`,
  );
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

/** All the SVG elements of a page share one set of ids. */
function nextGradientId(): string {
  gradientCount += 1;
  return `gradient-${gradientCount}`;
}
