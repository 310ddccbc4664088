import { createChimeService } from './chimes';
import type { Services } from './context';
import { deviceHaptics } from './haptics';
import { deviceReview } from './review';
import { createSpeechService } from './speech';

/** The services that the device itself provides. */
export function createDeviceServices(): Services {
  return { chimes: createChimeService(), haptics: deviceHaptics, review: deviceReview, speech: createSpeechService() };
}
