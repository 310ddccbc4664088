import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { classes } from '@/lib/classes';

import { IconButton } from './icon-button';
import { Heading, Text } from './text';

const READING_WIDTH = 'w-full max-w-reading self-center';

interface ScreenFrameProps {
  title?: string;
  /** Shown in the header once scrolled, for a screen whose heading is among its children. */
  scrolledTitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Scrolls the children in a padded column of reading width. Otherwise they fill the screen. */
  scroll?: boolean;
  /** Lets scrolling children fill a tablet's width. */
  wide?: boolean;
  /** Pinned below the children. */
  footer?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  scrolledTitle,
  onBack,
  actions,
  scroll = false,
  wide = !scroll,
  footer,
  className,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View
      role="main"
      className="flex-1 bg-ground"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {Boolean(title || onBack || actions) && (
        <View
          className={classes(
            !wide && READING_WIDTH,
            'min-h-16 flex-row items-center gap-3 border-b px-4 py-2',
            isScrolled ? 'border-line' : 'border-ground',
          )}
        >
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
          <View className="flex-1">
            {title !== undefined && (
              <Heading level={1} variant={onBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
                {title}
              </Heading>
            )}
            {isScrolled && scrolledTitle !== undefined && (
              <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {scrolledTitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={Platform.select({ web: 0 })}
          contentContainerClassName="grow"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        >
          <View className={classes(!wide && READING_WIDTH, 'grow gap-6 px-4 pb-8', className)}>{children}</View>
        </ScrollView>
      ) : (
        <View className={classes('flex-1', className)}>{children}</View>
      )}
      {footer && (
        <View className="border-t border-line">
          <View className={classes(READING_WIDTH, 'gap-2 px-4 py-3')}>{footer}</View>
        </View>
      )}
    </View>
  );
}
