import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, Pressable, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { pressOnSpace } from '@/components/ui/press-on-space';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import type { TabName } from '@/lib/routes';

const ICONS = { Body: 'body', Stretch: 'timer', Yoga: 'leaf', Favourites: 'heart', Settings: 'settings' } as const;

/** iOS maps neither `tab` nor `tablist` to a trait. VoiceOver identifies tabs by a `tabbar` container. */
const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

interface TabButtonProps {
  routeKey: string;
  name: TabName;
  selected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({ routeKey, name, selected, navigation }: TabButtonProps) {
  const icon = ICONS[name];
  function openTab() {
    // A stack listens for this event, and pops to its first screen when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(name);
  }
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      onPress={openTab}
      {...pressOnSpace(openTab)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      className="h-14 flex-1 items-center justify-center gap-1 active:opacity-70"
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={23} colour={selected ? 'lime' : 'muted'} />
      <Text
        variant="label"
        allowFontScaling={false}
        className={classes('text-[11px] leading-[14px]', selected ? 'text-lime' : 'text-muted')}
      >
        {name}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" className="border-t border-line bg-ground" style={{ paddingBottom: insets.bottom }}>
      <View {...TAB_LIST_ROLE} collapsable={false} className="w-full max-w-reading flex-row self-center">
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeKey={key}
            name={name as TabName}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
