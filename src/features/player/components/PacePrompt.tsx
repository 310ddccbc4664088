import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LiveRegion } from '@/components/ui/live-region';
import { Heading, Text } from '@/components/ui/text';
import { colours } from '@/lib/theme';

import { getBreathCount, getBreathFullness, getBreath } from '../breath';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRun } from '../hooks/useRun';
import { useRunMotion } from '../hooks/useRunMotion';
import type { Run } from '../run';
import type { SessionStore } from '../session-store';

const EMPTY_SCALE = 0.56;

function fullnessOf(run: Run) {
  const breath = getBreath(run);
  return breath ? getBreathFullness(breath) : 0;
}

/** The phase of the breath, beside a disc that swells and sinks with it. */
export function PacePrompt({ store, name }: { store: SessionStore; name: string }) {
  const sizes = usePlayerSizes();
  const prompt = useRun(store, (run) => {
    const breath = getBreath(run);
    return (
      breath && { label: breath.phase.label, count: getBreathCount(breath), round: breath.round, rounds: breath.rounds }
    );
  });
  const fullness = useRunMotion(store, fullnessOf);
  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness.get() }],
  }));
  if (!prompt) return null;

  return (
    <View className="grow flex-row items-center gap-4">
      <View
        aria-hidden
        className="items-center justify-center rounded-full bg-lime/10"
        style={{ width: sizes.ring, height: sizes.ring }}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { borderRadius: sizes.ring, backgroundColor: colours.lime }, swelling]}
        />
        <Text
          variant="numeral"
          allowFontScaling={false}
          className="text-onLime"
          style={{ fontSize: sizes.ring * 0.36, lineHeight: sizes.ring * 0.46 }}
        >
          {prompt.count}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Heading level={1} variant="caption" maxFontSizeMultiplier={1.4} style={sizes.tip}>
          {name}
        </Heading>
        <LiveRegion message={prompt.label}>
          <Text variant="display" maxFontSizeMultiplier={1.3} style={sizes.name}>
            {prompt.label}
          </Text>
        </LiveRegion>
        <Text variant="fact">{`Round ${prompt.round} of ${prompt.rounds}`}</Text>
      </View>
    </View>
  );
}
