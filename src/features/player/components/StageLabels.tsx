import { View } from 'react-native';

import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { capitalise } from '@/lib/words';

import { instructionOf } from '../guidance';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRun } from '../hooks/useRun';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';

/** The side label and the current instruction, in one row above the video. */
export function StageLabels({ store }: { store: SessionStore }) {
  const sizes = usePlayerSizes();
  const { side, instruction } = useRun(store, (run) => ({
    side: currentStep(run).side,
    instruction: run.pause ? 'Paused' : instructionOf(run),
  }));
  const sideLabel = side ? capitalise(side) : undefined;

  return (
    <View className="flex-row items-center">
      <LiveRegion message={sideLabel}>
        {sideLabel && (
          <Text
            variant="display"
            maxFontSizeMultiplier={1.1}
            style={{ ...sizes.side, paddingRight: sizes.side.fontSize * 0.3 }}
          >
            {sideLabel}
          </Text>
        )}
      </LiveRegion>
      <LiveRegion message={instruction} className="flex-1">
        {instruction && (
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.1}
            numberOfLines={sideLabel ? 2 : 1}
            adjustsFontSizeToFit
            className="text-lime"
            style={sideLabel ? sizes.instructionSmall : sizes.instruction}
          >
            {instruction}
          </Text>
        )}
      </LiveRegion>
    </View>
  );
}
