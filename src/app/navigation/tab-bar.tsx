import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" className="border-t border-line bg-ground" style={{ paddingBottom: insets.bottom }}>
      <View {...TAB_LIST_ROLE} collapsable={false} className="w-full max-w-reading flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const icon = ICONS[name as TabName];
          const open = () => {
            // A stack hears this, and goes back to its first screen when its tab is pressed again.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={open}
              {...pressOnSpace(open)}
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
        })}
      </View>
    </View>
  );
}
