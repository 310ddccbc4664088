import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { updatePrefs, useTable } from '@/db/user-store';

const SOUNDS = [
  {
    value: 'voice',
    label: 'Voice',
    effect: 'A voice names each move and side, with chimes. Your music keeps playing.',
  },
  {
    value: 'chimes',
    label: 'Chimes only',
    effect: 'Soft chimes count you into each change. Your music keeps playing.',
  },
  {
    value: 'silent',
    label: 'Silent',
    effect: 'No voice and no chimes. The phone still gives a light tap at each change.',
  },
] as const;

const SIDE_CHANGES = [
  { value: 0, label: 'None', effect: 'Right follows left at once.' },
  { value: 5, label: '5 seconds', effect: 'The timer waits while you change sides.' },
] as const;

export function PlayerSettings() {
  const prefs = useTable('appPrefs');
  return (
    <Section title="During a routine">
      <Choice label="Sound" options={SOUNDS} value={prefs.sound} onChange={(sound) => updatePrefs({ sound })} />
      <Choice
        label="Time to change sides"
        options={SIDE_CHANGES}
        value={prefs.sideChangeSec}
        onChange={(sideChangeSec) => updatePrefs({ sideChangeSec })}
      />
    </Section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; effect: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string | number>(props: ChoiceProps<Value>) {
  return (
    <View className="gap-2 pb-1">
      <Text variant="strong">{props.label}</Text>
      <SegmentedControl {...props} />
      <Text variant="caption">{props.options.find(({ value }) => value === props.value)?.effect}</Text>
    </View>
  );
}
