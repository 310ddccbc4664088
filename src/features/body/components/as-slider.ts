import { Platform, type ViewProps } from 'react-native';

import { SIDE_DEG, type Frame } from '../frames';
import { FRAME_DEG } from '../turning';

const KEY_STEPS: Record<string, number | undefined> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Props that let a screen reader or a keyboard turn the body as it would move a slider. */
export function asSlider({ angleDeg, side }: Frame, step: (direction: number) => void) {
  const onKeyDown = (event: KeyboardEvent) => {
    const direction = KEY_STEPS[event.key];
    if (!direction) return;
    event.preventDefault();
    step(direction);
  };
  const view = side === 'front' ? 'Front view' : 'Back view';
  return {
    accessible: true,
    // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
    accessibilityRole: 'adjustable',
    'aria-label': 'Turn the body',
    'aria-valuemin': 0,
    'aria-valuemax': 360 - FRAME_DEG,
    'aria-valuenow': angleDeg,
    'aria-valuetext': angleDeg === SIDE_DEG[side] ? view : `${view}, at ${angleDeg} degrees`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...Platform.select({ web: { tabIndex: 0 as const, onKeyDown } }),
  } satisfies ViewProps;
}
