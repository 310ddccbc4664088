import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { AlertDialog } from './alert-dialog';
import { OverlayHost } from './overlay';

function KeyedDialog({ title, onDismiss }) {
  const primary = { label: 'Continue', onPress: jest.fn() };
  return (
    <OverlayHost>
      <AlertDialog key={title} open title={title} message="Message" primary={primary} onDismiss={onDismiss} />
    </OverlayHost>
  );
}

test('the back button calls onDismiss of a dialog that replaced another in the same commit', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  render(<KeyedDialog title="First" onDismiss={jest.fn()} />);
  screen.rerender(<KeyedDialog title="Second" onDismiss={onDismiss} />);

  const [, handleBackPress] = addEventListener.mock.lastCall;
  act(() => void handleBackPress());
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('the view that receives accessibility focus is not flattened', () => {
  render(<KeyedDialog title="First" />);
  expect(screen.UNSAFE_getByProps({ role: 'alertdialog' }).props.collapsable).toBe(false);
});
