import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { outlineOf, type Frame } from '../frames';

export interface Light {
  muscleId: string;
  colour: string;
  opacity: number;
}

interface LitFrameProps {
  frame: Frame;
  lights: readonly Light[];
  height: number;
  /** The part to show, in the cells of the frame's mask. */
  crop?: { x: number; y: number; width: number; height: number };
}

/** How strongly a highlight covers the figure, whose shading still shows through it. */
export const FULL_LIGHT = 0.72;

/** A small, still picture of the body with some muscles coloured. */
export function LitFrame({ frame, lights, height, crop = { x: 0, y: 0, ...frame.mask } }: LitFrameProps) {
  const scale = height / crop.height;
  return (
    <View aria-hidden className="overflow-hidden" style={{ width: crop.width * scale, height }}>
      <Image
        source={frame.small}
        alt=""
        contentFit="fill"
        style={{
          position: 'absolute',
          left: -crop.x * scale,
          top: -crop.y * scale,
          width: frame.mask.width * scale,
          height: frame.mask.height * scale,
        }}
      />
      <Svg viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`} style={StyleSheet.absoluteFill}>
        {lights.map(({ muscleId, colour, opacity }) => (
          <Path key={muscleId} d={outlineOf(frame, muscleId)} fill={colour} fillOpacity={opacity} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
