import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { useAppNavigation } from '@/lib/routes';
import { useDelayElapsed } from '@/lib/use-delay-elapsed';
import { capitalise } from '@/lib/words';

/** The bar fills in as the video's controls reach it. */
const BAR_AND_CONTROLS = 124;
/** Ends with the push transition, before the user can scroll. */
const OFF_SCREEN_DELAY_MS = 350;

const styles = StyleSheet.create({ passTouches: { pointerEvents: 'box-none' } });

function DeferredSections({ children }: { children: ReactNode }) {
  return useDelayElapsed(OFF_SCREEN_DELAY_MS) && children;
}

export interface Fact {
  icon: IconName;
  label: string;
}

interface DetailPageProps {
  video: ReactNode;
  title: string;
  subtitle?: string;
  facts: readonly Fact[];
  children: ReactNode;
  /** The sections after `children`. On a phone they start below the viewport, so they mount after the video. */
  offScreenSections: ReactNode;
}

/** A page that opens with its video from edge to edge. Its title moves into a bar once the video has scrolled away. */
export function DetailPage({ video, title, subtitle, facts, children, offScreenSections }: DetailPageProps) {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const videoHeight = useRef(Infinity);
  const [pastVideo, setPastVideo] = useState(false);

  return (
    <Screen>
      <View
        className={classes('absolute inset-x-0 z-10', pastVideo && 'border-b border-line bg-ground')}
        style={[styles.passTouches, { top: -top }]}
      >
        <View className={pastVideo ? 'bg-ground' : 'bg-stage'} style={{ height: top }} />
        <View className={classes('min-h-16 flex-row items-center gap-3 px-4', !pastVideo && 'self-start')}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          {pastVideo && (
            <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1">
              {title}
            </Text>
          )}
        </View>
      </View>
      <ScrollView
        tabIndex={Platform.select({ web: 0 })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastVideo(nativeEvent.contentOffset.y > videoHeight.current - BAR_AND_CONTROLS)
        }
      >
        <View
          className="bg-stage"
          onLayout={({ nativeEvent }) => {
            videoHeight.current = nativeEvent.layout.height;
          }}
        >
          {video}
        </View>
        <View className="w-full max-w-reading gap-7 self-center px-4 pb-10 pt-5">
          <View className="gap-1">
            <Heading level={1}>{title}</Heading>
            {subtitle !== undefined && <Text>{subtitle}</Text>}
            <View className="mt-2 flex-row flex-wrap gap-2">
              {facts.map(({ icon, label }) => (
                <Badge key={label} icon={icon} label={capitalise(label)} className="max-w-full gap-1.5 px-2.5 py-1.5" />
              ))}
            </View>
          </View>
          {children}
          <DeferredSections>{offScreenSections}</DeferredSections>
        </View>
      </ScrollView>
    </Screen>
  );
}
