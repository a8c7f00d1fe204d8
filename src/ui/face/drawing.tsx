import { type ReactElement, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import type { Box, Fade, Shape } from '@/faces/scene';

interface Props {
  shapes: Shape[];
  /** The part of the scene to show. */
  box: Box;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One native canvas. A change to any of its shapes repaints all of them, and nothing else. */
export function Drawing({ shapes, box, style, testID }: Props): ReactElement {
  const { x, y, width, height } = box;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={style}
      testID={testID}
    >
      {shapes.map((shape, index) => (
        <ShapePath key={index} {...shape} />
      ))}
    </Svg>
  );
}

function ShapePath({ path, color, opacity, fade, strokeWidth, x, y, scale }: Shape): ReactElement {
  const fadeId = useId();
  const paint = fade ? `url(#${fadeId})` : color;
  // Plain `opacity` would cost an offscreen layer for each path.
  const brush = strokeWidth
    ? { fill: 'none', stroke: paint, strokeOpacity: opacity, strokeWidth }
    : { fill: paint, fillOpacity: opacity };
  return (
    <>
      {fade && <Defs>{gradient(fadeId, color, fade)}</Defs>}
      <Path
        d={path}
        // A matrix, since a string would go through a parser at each render.
        transform={[scale, 0, 0, scale, x, y]}
        strokeLinejoin="round"
        {...brush}
      />
    </>
  );
}

function gradient(id: string, color: string, fade: Fade): ReactElement {
  const stops = fade.opacities.map((opacity, index, { length }) => (
    <Stop key={index} offset={index / (length - 1)} stopColor={color} stopOpacity={opacity} />
  ));
  return fade.kind === 'vertical' ? (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={fade.top}
      y2={fade.bottom}
    >
      {stops}
    </LinearGradient>
  ) : (
    <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={fade.x} cy={fade.y} r={fade.radius}>
      {stops}
    </RadialGradient>
  );
}
