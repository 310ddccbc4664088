import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { createDeviceServices } from '@/services/device';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
export const card = ({ title }) => new RegExp(`^${title},`);

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await wait();
}

export async function launch(services) {
  render(<Root services={{ ...createDeviceServices(), ...services }} />);
  await wait();
}

export async function launchPastNotice(services) {
  await launch(services);
  await press('I understand');
}

export async function start(routine) {
  await press('Stretch', 'tab');
  await press(card(routine));
  await press('Start');
}
