import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { Root } from '@/app/root';
import { exercisesFor } from '@/features/exercises/for-muscle';
import { createDeviceServices } from '@/services/device';

import { pointOn } from './support/body';

const STAGE = { x: 0, y: 0, width: 266, height: 640 };

const body = () => screen.getByRole('adjustable', { name: 'Turn the body' });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

jest.useFakeTimers();

test('from a muscle on the body to the video of one of its exercises', async () => {
  render(<Root services={createDeviceServices()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));
  fireEvent(body(), 'layout', { nativeEvent: { layout: STAGE } });

  for (let step = 0; step < 6; step++) {
    fireEvent(body(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pass(300);
  }
  expect(body()).toHaveAccessibilityValue({ text: 'Back view' });

  const [, tap] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  await act(async () => fireGestureHandler(tap, [pointOn('rear-shoulder', 180, STAGE)]));
  await pass(500);
  expect(screen.getByRole('heading', { name: 'Rear shoulder' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Cable' }));
  await pass(100);
  expect(screen.queryByRole('button', { name: /, Dumbbell, / })).toBeNull();
  const [exercise] = exercisesFor('rear-shoulder', ['cable']);
  fireEvent.press(screen.getByRole('button', { name: `${exercise.name}, Cable, Primary` }));

  expect(screen.getByRole('heading', { name: exercise.name })).toBeOnTheScreen();
  for (const step of exercise.steps) expect(screen.getByText(step)).toBeOnTheScreen();
  const video = screen.getByTestId('video', { includeHiddenElements: true });
  act(() => video.props.onFirstFrameRender());
  expect(video.props.player).toMatchObject({ playing: true, loop: true });
});
