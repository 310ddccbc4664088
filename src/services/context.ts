import { createContext, use } from 'react';

import type { AdService } from './ad-service';
import type { ReviewService } from './review';

export interface Services {
  /** Absent until an ad network is plugged in. */
  ads?: AdService;
  review: ReviewService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app root');
  return services;
}
