import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';

import { instructionOf, SIDE_LABELS } from '../guidance';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRun } from '../hooks/useRun';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';

/** The side, and what to do now, in the corner of the video. */
export function StageLabels({ store }: { store: SessionStore }) {
  const sizes = usePlayerSizes();
  const { side, instruction } = useRun(store, (run) => ({
    side: currentStep(run).side,
    instruction: run.pause ? 'Paused' : instructionOf(run),
  }));
  const sideLabel = side ? SIDE_LABELS[side] : undefined;
  const fontSize = Math.round(sizes.side.fontSize * 0.6);

  return (
    <>
      <LiveRegion message={sideLabel}>
        {sideLabel && (
          <Text variant="display" maxFontSizeMultiplier={1.2} style={sizes.side}>
            {sideLabel}
          </Text>
        )}
      </LiveRegion>
      <LiveRegion message={instruction}>
        {instruction && (
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.2}
            className="text-lime"
            style={{ fontSize, lineHeight: fontSize * 1.2, maxWidth: fontSize * 5.6 }}
          >
            {instruction}
          </Text>
        )}
      </LiveRegion>
    </>
  );
}
