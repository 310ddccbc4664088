import { View } from 'react-native';
import { interpolate, interpolateColor } from 'react-native-reanimated';

import { content } from '@/db/content';
import { colours } from '@/lib/theme';

import { frames, SIDE_DEG } from '../frames';
import { frameAt } from '../turning';
import { FULL_LIGHT, LitFrame, type Light } from './LitFrame';

interface LitBodyProps {
  height: number;
  primaryIds?: readonly string[];
  secondaryIds?: readonly string[];
  /** How much each muscle works, from 0 to 1. It takes the place of the two lists. */
  weights?: Readonly<Record<string, number>>;
}

const lightAll = (muscleIds: readonly string[], colour: string): Light[] =>
  muscleIds.map((muscleId) => ({ muscleId, colour, opacity: FULL_LIGHT }));

function lightByWeight(weights: Readonly<Record<string, number>>): Light[] {
  return Object.entries(weights)
    .filter(([, weight]) => weight > 0)
    .sort(([, a], [, b]) => b - a)
    .map(([muscleId, weight]) => ({
      muscleId,
      colour: interpolateColor(weight, [0.3, 1], [colours.secondaryHighlight, colours.primaryHighlight]),
      opacity: FULL_LIGHT * interpolate(weight, [0, 0.3], [0.5, 1], 'clamp'),
    }));
}

/** The front and back of the body, side by side, with the muscles at work lit. */
export function LitBody({ height, primaryIds = [], secondaryIds = [], weights }: LitBodyProps) {
  const lights = weights
    ? lightByWeight(weights)
    : [...lightAll(primaryIds, colours.primaryHighlight), ...lightAll(secondaryIds, colours.secondaryHighlight)];
  const names = lights.map(({ muscleId }) => content.muscles.get(muscleId).name).join(', ');
  return (
    <View accessible role="img" aria-label={`Muscles worked, most first: ${names}`} className="flex-row">
      {Object.values(SIDE_DEG).map((angleDeg) => (
        <LitFrame key={angleDeg} frame={frames[frameAt(angleDeg)]} lights={lights} height={height} />
      ))}
    </View>
  );
}
