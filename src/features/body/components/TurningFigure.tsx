import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colours } from '@/lib/theme';

import { BODY_ASPECT, BODY_VIEW_BOX, frames, outlineOf } from '../frames';
import { frameAt, nearestLoaded } from '../turning';
import { FrameImages } from './FrameImages';
import { FrameStrip } from './FrameStrip';
import { FULL_LIGHT } from './LitFrame';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const NO_OUTLINE = 'M0 0';

function Highlight({ muscleId, shownFrame }: { muscleId: string; shownFrame: DerivedValue<number> }) {
  const outlines = useMemo(() => frames.map((frame) => outlineOf(frame, muscleId) || NO_OUTLINE), [muscleId]);
  const outline = useAnimatedProps(() => ({ d: outlines[shownFrame.get()] }));
  return (
    <Svg viewBox={BODY_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={outline}
        fill={colours.primaryHighlight}
        fillOpacity={FULL_LIGHT}
        fillRule="evenodd"
      />
    </Svg>
  );
}

interface TurningFigureProps {
  angleDeg: SharedValue<number>;
  restFrame: number;
  muscleId?: string;
  height: number;
}

/** The body at an angle, with a highlight that turns with it. */
export function TurningFigure({ angleDeg, restFrame, muscleId, height }: TurningFigureProps) {
  const loaded = useSharedValue<boolean[]>([]);
  const shownFrame = useDerivedValue(() => nearestLoaded(frameAt(angleDeg.get()), loaded.get()));
  const setLoaded = useCallback((isLoaded: boolean[]) => loaded.set(isLoaded), [loaded]);

  return (
    <View aria-hidden className="pointer-events-none" style={{ width: height * BODY_ASPECT, height }}>
      <FrameStrip shownFrame={shownFrame} height={height}>
        <FrameImages restFrame={restFrame} height={height} onLoadedChange={setLoaded} />
      </FrameStrip>
      {muscleId !== undefined && <Highlight key={muscleId} muscleId={muscleId} shownFrame={shownFrame} />}
    </View>
  );
}
