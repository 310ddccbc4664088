import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Banner } from '@/features/ads/components/Banner';
import { useAppNavigation } from '@/lib/routes';

/** The frame of the Stretch and Yoga libraries, which are the only screens with a banner. */
export function Library({ title, segments }: { title: string; segments: Record<string, ReactNode> }) {
  const navigation = useAppNavigation();
  const options = Object.keys(segments).map((label) => ({ label, value: label }));
  const [segment, setSegment] = useState(options[0].value);
  return (
    <Screen
      title={title}
      actions={<IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />}
    >
      <SegmentedControl
        label="Show"
        options={options}
        value={segment}
        onChange={setSegment}
        className="mx-4 mb-3 max-w-controls"
      />
      <View key={segment} className="flex-1">
        {segments[segment]}
      </View>
      <ErrorBoundary>
        <Banner />
      </ErrorBoundary>
    </Screen>
  );
}
