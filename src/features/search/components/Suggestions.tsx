import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';

import { SUGGESTIONS } from '../suggestions';

export function Suggestions({ onChoose }: { onChoose: (text: string) => void }) {
  return (
    <View className="gap-5 px-2 pt-3">
      {Object.entries(SUGGESTIONS).map(([title, texts]) => (
        <Section key={title} title={title} className="gap-1">
          <View className="flex-row flex-wrap gap-x-2">
            {texts.map((text) => (
              <Chip key={text} label={text} onPress={() => onChoose(text)} />
            ))}
          </View>
        </Section>
      ))}
    </View>
  );
}
