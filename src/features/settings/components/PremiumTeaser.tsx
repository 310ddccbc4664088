import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconNote } from '@/components/ui/icon-note';
import { Heading } from '@/components/ui/text';

export function PremiumTeaser() {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>Premium</Heading>
        <Badge label="Coming soon" />
      </View>
      <IconNote icon="eye-off-outline">No ads</IconNote>
      <IconNote icon="infinite-outline">Unlimited routines</IconNote>
      <IconNote icon="create-outline">Create your own routines</IconNote>
      <IconNote icon="trending-up-outline">Follow your progress</IconNote>
    </Card>
  );
}
