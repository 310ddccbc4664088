import * as Primitive from '@rn-primitives/alert-dialog';
import { useId, useRef } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { classes } from '@/lib/classes';
import type { Colour } from '@/lib/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { OVERLAY_CLASSES, useCoversApp } from './overlay';
import { Heading, Text } from './text';
import { useReturnFocus } from './use-return-focus';

interface DialogAction {
  label: string;
  onPress: () => void;
}

interface AlertDialogProps {
  open: boolean;
  title: string;
  message: string;
  icon?: IconName;
  iconColour?: Colour;
  primary: DialogAction;
  secondary?: DialogAction;
  /** Escape or Android's back button. Neither action calls it. */
  onDismiss?: () => void;
}

export function AlertDialog({
  open,
  title,
  message,
  icon,
  iconColour = 'lime',
  primary,
  secondary,
  onDismiss,
}: AlertDialogProps) {
  // The native PortalHost reconciles by index, so an unkeyed dialog would inherit the previous one's back handler.
  const portalKey = useId();
  const primaryButton = useRef<View>(null);
  const { height } = useWindowDimensions();
  const returnFocus = useReturnFocus(open);
  useCoversApp(open);
  if (!open) return null;
  return (
    <Primitive.Root open onOpenChange={() => onDismiss?.()} style={{ position: 'absolute' }}>
      <Primitive.Portal>
        <View
          key={portalKey}
          accessibilityViewIsModal
          className={classes(OVERLAY_CLASSES, 'items-center justify-center p-5')}
        >
          <Primitive.Content
            aria-modal
            collapsable={false}
            onCloseAutoFocus={returnFocus}
            onOpenAutoFocus={() => primaryButton.current?.focus()}
            style={{ width: '100%', maxWidth: 380 }}
          >
            <View className="gap-5 rounded-3xl border border-line bg-surface p-5" style={{ maxHeight: height * 0.86 }}>
              <ScrollView
                tabIndex={Platform.select({ web: 0 })}
                alwaysBounceVertical={false}
                contentContainerClassName="gap-2"
              >
                {icon && <Icon name={icon} size={30} colour={iconColour} />}
                <Primitive.Title asChild>
                  <Heading>{title}</Heading>
                </Primitive.Title>
                <Primitive.Description asChild>
                  <Text>{message}</Text>
                </Primitive.Description>
              </ScrollView>
              <View className="gap-2">
                <Button ref={primaryButton} {...primary} />
                {secondary && <Button variant="secondary" {...secondary} />}
              </View>
            </View>
          </Primitive.Content>
        </View>
      </Primitive.Portal>
    </Primitive.Root>
  );
}
