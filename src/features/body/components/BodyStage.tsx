import { useState } from 'react';
import { PixelRatio, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { BODY_ASPECT, frames } from '../frames';
import { useTurnGesture } from '../hooks/useTurnGesture';
import type { Turntable } from '../hooks/useTurntable';
import { muscleAt, type Point } from '../mask';
import { asSlider } from './as-slider';
import { Spotlight } from './Spotlight';
import { TurningFigure } from './TurningFigure';

const STEP_DEG = 30;
const TAP_REACH_POINTS = 6;

interface BodyStageProps {
  turntable: Turntable;
  muscleId?: string;
  onTapMuscle: (muscleId: string) => void;
  onDragStart: () => void;
}

/** The figure, as large as its space allows, with every way of turning it. */
export function BodyStage({ turntable, muscleId, onTapMuscle, onDragStart }: BodyStageProps) {
  const [space, setSpace] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  // A whole number of pixels, or the figure would shiver as the strip of frames slides.
  const height = PixelRatio.roundToNearestPixel(Math.floor(Math.min(space.height, space.width / BODY_ASPECT)));
  const width = height * BODY_ASPECT;
  const step = (direction: number) => turntable.turnBy(direction * STEP_DEG);

  function tap({ x, y }: Point, frame: number) {
    const { mask } = frames[frame];
    const scale = mask.height / height;
    const cell = { x: (x - (space.width - width) / 2) * scale, y: (y - (space.height - height) / 2) * scale };
    const hit = muscleAt(mask, cell, TAP_REACH_POINTS * scale);
    if (hit) onTapMuscle(hit);
  }

  const gesture = useTurnGesture(turntable, { pictureWidth: width, onDragStart, onTap: tap });

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View
          {...asSlider(frames[turntable.restFrame], step)}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => {
            // A browser gives a covered screen no size, which would unload the frames.
            if (layout.height > 0) setSpace(layout);
          }}
          className="flex-1 items-center justify-center rounded-card web:cursor-grab"
        >
          {height > 0 && (
            <View className="absolute">
              <Spotlight />
              <TurningFigure
                angleDeg={turntable.angleDeg}
                restFrame={turntable.restFrame}
                muscleId={muscleId}
                height={height}
              />
            </View>
          )}
        </View>
      </GestureDetector>
      <View className="w-full max-w-[280px] flex-row items-center self-center px-1">
        <IconButton variant="ghost" icon="chevron-back" iconSize={18} label="Turn left" onPress={() => step(-1)} />
        <Text variant="fact" maxFontSizeMultiplier={1.4} className="flex-1 text-center tracking-[0.5px]">
          {'Drag to turn\nTap a muscle'}
        </Text>
        <IconButton variant="ghost" icon="chevron-forward" iconSize={18} label="Turn right" onPress={() => step(1)} />
      </View>
    </View>
  );
}
