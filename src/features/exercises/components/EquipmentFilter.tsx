import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { pressOnSpace } from '@/components/ui/press-on-space';
import { Text } from '@/components/ui/text';
import { EQUIPMENT, type Equipment } from '@/data/schema';
import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';
import { capitalise } from '@/lib/words';

/** Line drawings on a grid of 24. */
const DRAWINGS: Record<Equipment, string> = {
  barbell: 'M-2 12h28M5 5v14M2 8v8M19 5v14M22 8v8',
  dumbbell: 'M8 12h8M4 7h4v10H4l-1-2V9zM20 7h-4v10h4l1-2V9z',
  machine: 'M7 3h10M12 3v6M6 9h12v12H6zM6 13h12M6 17h12',
  cable: 'M12 5a3 3 0 1 1-6 0 3 3 0 0 1 6 0v9l-5 7h10l-5-7',
  bodyweight: 'M14 4a2 2 0 1 1-4 0 2 2 0 0 1 4 0M5 9h14M12 9v5l-4 8M12 14l4 8',
};

interface EquipmentChipProps {
  kind: Equipment;
  chosen: boolean;
  onToggle: (kind: Equipment) => void;
}

const EquipmentChip = memo(function EquipmentChip({ kind, chosen, onToggle }: EquipmentChipProps) {
  const onPress = () => onToggle(kind);
  return (
    <Pressable
      role="checkbox"
      aria-label={capitalise(kind)}
      aria-checked={chosen}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={classes(
        'min-w-11 grow items-center gap-0.5 rounded-card border px-px py-2 active:opacity-70',
        chosen ? 'border-lime bg-lime' : 'border-line bg-raised',
      )}
    >
      <Svg aria-hidden width={30} height={22} viewBox="-4 0 32 24">
        <Path
          d={DRAWINGS[kind]}
          fill="none"
          stroke={chosen ? colours.onLime : colours.soft}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="label" className={classes('text-[11px] leading-[14px]', chosen && 'text-onLime')}>
        {capitalise(kind)}
      </Text>
      {chosen && (
        <View className="absolute right-1 top-1">
          <Icon name="checkmark-circle" size={13} colour="onLime" />
        </View>
      )}
    </Pressable>
  );
});

interface EquipmentFilterProps {
  chosen: readonly Equipment[];
  onToggle: (kind: Equipment) => void;
}

/** Five chips that fit one row of the smallest phone and keep their places when chosen. */
export function EquipmentFilter({ chosen, onToggle }: EquipmentFilterProps) {
  return (
    <View role="group" aria-label="Equipment" className="max-w-controls flex-row flex-wrap gap-1">
      {EQUIPMENT.map((kind) => (
        <EquipmentChip key={kind} kind={kind} chosen={chosen.includes(kind)} onToggle={onToggle} />
      ))}
    </View>
  );
}
