import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface HapticService {
  tap(): Promise<void>;
}

export const deviceHaptics: HapticService = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
};
