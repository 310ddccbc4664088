import type { Services } from './context';
import { deviceReview } from './review';

/** The services that the device itself provides. */
export function createDeviceServices(): Services {
  return { review: deviceReview };
}
