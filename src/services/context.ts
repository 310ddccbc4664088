import { createContext, use } from 'react';

import type { AdService } from './ad-service';
import type { ChimeService } from './chimes';
import type { HapticService } from './haptics';
import type { ReviewService } from './review';
import type { SpeechService } from './speech';

export interface Services {
  /** Absent until an ad network is plugged in. */
  ads?: AdService;
  chimes: ChimeService;
  haptics: HapticService;
  review: ReviewService;
  speech: SpeechService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app root');
  return services;
}
