import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconNote } from '@/components/ui/icon-note';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { content } from '@/db/content';
import { useServices } from '@/services/context';

const COUNTED_TABLES = ['exercises', 'stretches', 'poses', 'routines'] as const;

export function DataSummary() {
  const { ads } = useServices();
  return (
    <>
      <Section title="Your data">
        <IconNote icon="phone-portrait-outline">
          Your favourites, recent routines, custom times and settings are kept on this device. There is no account.
        </IconNote>
        <IconNote icon="cloud-offline-outline">
          {ads
            ? 'Only ads use the internet. Everything else works without it.'
            : 'Everything works without the internet. Sinew sends nothing anywhere.'}
        </IconNote>
        <IconNote icon="trash-outline">Deleting the app deletes its data from this device.</IconNote>
      </Section>
      <Section title="In the app">
        <View className="flex-row flex-wrap gap-2">
          {COUNTED_TABLES.map((table) => (
            <Card key={table} accessible className="grow basis-[45%] gap-0">
              <Text variant="numeral" className="text-[26px] leading-[34px]">
                {content[table].all.length}
              </Text>
              <Text variant="fact">{table}</Text>
            </Card>
          ))}
        </View>
        <Text variant="caption">
          The videos are computer animations made for Sinew. They and the instructions have not been reviewed by a
          clinician. Content version {content.version}.
        </Text>
      </Section>
    </>
  );
}
