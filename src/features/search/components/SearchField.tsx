import { useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

/** Android uses `selectionColor` as the highlight unchanged, so it needs an alpha channel to keep the text legible. */
const SELECTION_COLOUR = Platform.select({ android: `${colours.lime}55`, default: colours.lime });

export function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(true);

  function clear() {
    onChange('');
    input.current?.focus();
  }

  return (
    <View
      className={classes(
        'mx-4 mb-2 max-w-reading flex-row items-center gap-2 rounded-card border bg-surface pl-3',
        focused ? 'border-lime' : 'border-line',
      )}
    >
      <Icon name="search" size={18} colour="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search"
        placeholder="Exercise, pose or muscle"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={colours.muted}
        selectionColor={SELECTION_COLOUR}
        cursorColor={colours.lime}
        selectionHandleColor={colours.lime}
        className="min-h-11 min-w-0 flex-1 font-sans text-[16px] text-ink web:!outline-none"
      />
      {value !== '' && (
        <IconButton
          variant="ghost"
          icon="close-circle"
          iconSize={18}
          colour="muted"
          label="Clear search"
          onPress={clear}
        />
      )}
    </View>
  );
}
