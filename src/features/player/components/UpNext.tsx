import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { formatSide } from '@/features/routines/side';
import type { Step } from '@/features/routines/timeline';

function titleOf({ item, side, isSecondSide }: Step) {
  return side && isSecondSide ? formatSide(side) : item.movement.name;
}

/** The step that follows, or the end of the routine. */
export function UpNext({ step }: { step: Step | undefined }) {
  return (
    <View accessible className="flex-1 flex-row-reverse items-center gap-3">
      {step ? (
        <View style={{ transform: [{ scaleX: step.side === 'right' ? -1 : 1 }] }}>
          <Thumbnail source={step.item.movement.media.thumbnail} size={44} />
        </View>
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-card bg-raised">
          <Icon name="flag" colour="soft" />
        </View>
      )}
      <View className="flex-1 items-end">
        <Text variant="fact" maxFontSizeMultiplier={1.3}>
          Next
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {step ? titleOf(step) : 'Finish'}
        </Text>
      </View>
    </View>
  );
}
