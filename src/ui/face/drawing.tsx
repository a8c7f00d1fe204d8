import { type ReactElement, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  Defs,
  LinearGradient,
  Path,
  type PathProps,
  RadialGradient,
  Stop,
  Svg,
} from 'react-native-svg';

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
      {shapes.map((shape, index) =>
        shape.fade ? (
          <FadedPath key={index} shape={shape} fade={shape.fade} />
        ) : (
          <Path key={index} {...pathProps(shape, shape.color)} />
        ),
      )}
    </Svg>
  );
}

function FadedPath({ shape, fade }: { shape: Shape; fade: Fade }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>{gradient(id, shape.color, fade)}</Defs>
      <Path {...pathProps(shape, `url(#${id})`)} />
    </>
  );
}

function pathProps({ path, opacity, strokeWidth, x, y, scale }: Shape, paint: string): PathProps {
  // Plain `opacity` would cost an offscreen layer for each path.
  const brush: PathProps = strokeWidth
    ? { fill: 'none', stroke: paint, strokeOpacity: opacity, strokeWidth, strokeLinejoin: 'round' }
    : { fill: paint, fillOpacity: opacity };
  // The transform is a matrix, since a string would go through a parser at each render.
  return { d: path, transform: [scale, 0, 0, scale, x, y], ...brush };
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
