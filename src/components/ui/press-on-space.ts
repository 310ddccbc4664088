import { Platform } from 'react-native';

/** Props for a checkbox, radio or tab: in a browser, Pressable answers the space bar only as a button. */
export function pressOnSpace(onPress: () => void): object | undefined {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return Platform.select({ web: { onKeyDown } });
}
