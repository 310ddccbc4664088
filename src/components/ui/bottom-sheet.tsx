import * as Primitive from '@rn-primitives/dialog';
import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { classes } from '@/lib/classes';

import { IconButton } from './icon-button';
import { OVERLAY_CLASSES, useCoversApp } from './overlay';
import { Heading } from './text';
import { useReturnFocus } from './use-return-focus';

const CLOSING_DISTANCE = 90;
const CLOSING_SPEED = 800;
const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** On phones these are drawn outside the navigator, so they cannot use its hooks. */
  children: ReactNode;
}

/** Closes by a drag down, its close button, a tap outside, Escape or Android's back button. */
export function BottomSheet({ open, ...panel }: BottomSheetProps) {
  const returnFocus = useReturnFocus(open);
  useCoversApp(open);
  if (!open) return null;
  return (
    <Primitive.Root open onOpenChange={() => panel.onClose()} style={{ position: 'absolute' }}>
      <Primitive.Portal>
        <View accessibilityViewIsModal className={classes(OVERLAY_CLASSES, 'justify-end overflow-hidden')}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => panel.onClose()}
            className="pointer-events-auto absolute inset-0"
          />
          <Primitive.Content
            collapsable={false}
            // The default claims the touch responder, which disables a descendant ScrollView on iOS and Android.
            onStartShouldSetResponder={undefined}
            onCloseAutoFocus={returnFocus}
            onInteractOutside={(event) => event.preventDefault()}
          >
            <Panel {...panel} />
          </Primitive.Content>
        </View>
      </Primitive.Portal>
    </Primitive.Root>
  );
}

function Panel({ title, onClose, children }: Omit<BottomSheetProps, 'open'>) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(height / 2);
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else drop.set(withTiming(0, SLIDE));
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Animated.View style={position}>
      <View
        className="w-full max-w-[520px] self-center rounded-t-3xl border border-b-0 border-line bg-surface"
        style={{ maxHeight: height - insets.top - 24, paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="gap-2 px-5 py-2">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            <View className="flex-row items-center gap-3">
              {/* The native Title ignores asChild and nests the Heading in a Text, so flex belongs on a wrapper. */}
              <View className="flex-1">
                <Primitive.Title asChild>
                  <Heading className="select-none">{title}</Heading>
                </Primitive.Title>
              </View>
              <IconButton icon="close" label="Close" onPress={() => onClose()} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-4 px-5 pb-5">
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}
