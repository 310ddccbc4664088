import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { EQUIPMENT, type Equipment } from '@/data/schema';
import { capitalise } from '@/lib/words';

interface EquipmentFilterProps {
  chosen: readonly Equipment[];
  onChange: (chosen: Equipment[]) => void;
}

export function EquipmentFilter({ chosen, onChange }: EquipmentFilterProps) {
  const toggle = (kind: Equipment) =>
    onChange(chosen.includes(kind) ? chosen.filter((other) => other !== kind) : [...chosen, kind]);
  return (
    <View role="group" aria-label="Equipment" className="flex-row flex-wrap gap-x-2">
      {EQUIPMENT.map((kind) => (
        <Chip key={kind} label={capitalise(kind)} selected={chosen.includes(kind)} onPress={() => toggle(kind)} />
      ))}
      {chosen.length > 0 && (
        <Pressable
          role="button"
          onPress={() => onChange([])}
          className="min-h-11 justify-center px-2 active:opacity-70"
        >
          <Text variant="label" className="text-lime">
            Clear
          </Text>
        </Pressable>
      )}
    </View>
  );
}
