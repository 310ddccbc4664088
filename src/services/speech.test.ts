import * as Speech from 'expo-speech';

import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: async () => {} }));

function speechWith(...voices) {
  jest.clearAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
  return createSpeechService();
}

const remote = { identifier: 'remote', language: 'en-GB', localService: false };

test('a browser speaks with an English voice of its own, never one on a server', async () => {
  await speechWith(remote, { identifier: 'local', language: 'en-US', localService: true }).say('Begin.');
  expect(Speech.speak).toHaveBeenCalledWith('Begin.', expect.objectContaining({ voice: 'local' }));
});

test('nothing is said without an offline English voice', async () => {
  await speechWith(remote, { identifier: 'french', language: 'fr-FR' }).say('Begin.');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('words that are overtaken or stopped while the voice loads are not said', async () => {
  const speech = speechWith({ identifier: 'phone', language: 'en-GB' });
  await Promise.all([speech.say('Left.'), speech.say('Right.')]);
  await Promise.all([speech.say('Begin.'), speech.stop()]);
  expect(Speech.speak.mock.calls.map(([words]) => words)).toEqual(['Right.']);
});
