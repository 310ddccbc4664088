import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TimeStepper } from './TimeStepper';

test.each([
  { label: 'More time for Cobra', expected: '35 seconds' },
  { label: 'Less time for Cobra', expected: '25 seconds' },
])('pressing "$label" at 30 seconds announces "$expected"', async ({ label, expected }) => {
  render(<TimeStepper item={{ movement: { name: 'Cobra' }, seconds: 30, minSec: 10 }} onAdjust={jest.fn()} />);
  fireEvent.press(await screen.findByLabelText(label));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});
