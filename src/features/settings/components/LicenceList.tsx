import { View } from 'react-native';

import licences from '@/assets/licences.json';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

export function LicenceList() {
  return licences.map(({ name, works, text }) => (
    <Section key={name} title={name}>
      {works.map(({ names, copyright }) => (
        <View key={names[0]} accessible className="gap-0.5">
          <Text variant="label">{names.join(', ')}</Text>
          {copyright ? <Text variant="caption">{copyright}</Text> : null}
        </View>
      ))}
      <Card>
        <Text variant="caption" className="text-[12px] leading-[18px]">
          {text}
        </Text>
      </Card>
    </Section>
  ));
}
