// All that a motion's file needs.
export * from '../equipment';
export { skinOf, type Goal, type Key, type Motion, type Places, type Posture } from './language';
export { mirrored } from './mirror';
export * from './postures';
