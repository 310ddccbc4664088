import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { LiveRegion } from '@/components/ui/live-region';
import { Heading, Text } from '@/components/ui/text';

import { getBreath } from '../breath';
import { sideNoteOf, getCurrentTip } from '../guidance';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRun } from '../hooks/useRun';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';
import { PacePrompt } from './PacePrompt';

/** The words under the video. Their box keeps one height, so the video never shifts as they change. */
export function StepCaption({ store }: { store: SessionStore }) {
  const sizes = usePlayerSizes();
  const { fontScale } = useWindowDimensions();
  const { name, subtitle, tip, isBreathing } = useRun(store, (run) => {
    const step = currentStep(run);
    return {
      name: step.item.movement.name,
      subtitle: sideNoteOf(step) ?? step.item.movement.sanskritName,
      tip: getCurrentTip(run),
      isBreathing: getBreath(run) !== undefined,
    };
  });

  return (
    <View style={{ height: sizes.caption * Math.min(Math.max(fontScale, 1), 1.5) }}>
      <ScrollView
        tabIndex={Platform.select({ web: 0 })}
        alwaysBounceVertical={false}
        contentContainerClassName={sizes.isCompact ? 'grow gap-1 pt-3' : 'grow gap-1 pt-4'}
      >
        {isBreathing ? (
          <PacePrompt store={store} name={name} />
        ) : (
          <>
            <LiveRegion message={name}>
              <Heading level={1} variant="display" maxFontSizeMultiplier={1.3} style={sizes.name}>
                {name}
              </Heading>
            </LiveRegion>
            {subtitle && (
              <Text variant="strong" className="text-soft" style={sizes.tip}>
                {subtitle}
              </Text>
            )}
            <Text className="text-muted" style={sizes.tip}>
              {tip}
            </Text>
          </>
        )}
      </ScrollView>
    </View>
  );
}
