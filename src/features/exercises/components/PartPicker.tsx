import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { pressOnSpace } from '@/components/ui/press-on-space';
import { Text } from '@/components/ui/text';
import { MuscleThumbnail } from '@/features/body/components/MuscleThumbnail';
import { familyOf } from '@/features/body/muscles';
import { classes } from '@/lib/classes';

interface PartPickerProps {
  muscleId: string;
  onChange: (muscleId: string) => void;
}

/** The whole of a divided muscle and each of its parts, which are small targets on the body. */
export const PartPicker = memo(function PartPicker({ muscleId, onChange }: PartPickerProps) {
  const family = familyOf(muscleId);
  if (family.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Part of the muscle" className="max-w-controls flex-row gap-2">
      {family.map(({ id, name, parentId }) => {
        const chosen = id === muscleId;
        const label = parentId === null ? `All ${name.toLowerCase()}` : name;
        const choose = () => onChange(id);
        return (
          <Pressable
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            className={classes(
              'flex-1 items-center overflow-hidden rounded-card border bg-stage active:opacity-70',
              chosen ? 'border-ink' : 'border-line',
            )}
          >
            <MuscleThumbnail muscleId={id} size={64} />
            <Text
              variant="label"
              maxFontSizeMultiplier={1.3}
              className={classes(
                'w-full py-1 text-center text-[13px]',
                chosen ? 'bg-ink text-ground' : 'bg-surface text-soft',
              )}
            >
              {label.split(' ')[0]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});
