import type { Fade, Shape } from './scene';

// Shapes as SVG markup, for the viewer and for the scripts that make pictures.

let gradientCount = 0;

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

/** All the SVG elements of a page share one set of ids. */
export function nextGradientId(): string {
  gradientCount += 1;
  return `gradient-${gradientCount}`;
}
