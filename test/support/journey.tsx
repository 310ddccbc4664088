import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { createDeviceServices } from '@/services/device';

/** Phones reject a string outside <Text>. The test renderer and production web builds accept it. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findStringsOutsideText);
}

export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
}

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
