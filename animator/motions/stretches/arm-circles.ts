import { standing, type Motion } from '../../motion';

const circle = [
  { name: 'down', armRaise: 13, armPlane: 10, armTurn: -10, pronate: 75 },
  { name: 'rising', armRaise: 47, armPlane: 72, armTurn: -12, pronate: 75 },
  { name: 'forward', armRaise: 90, armPlane: 80, armTurn: -20, pronate: 70 },
  { name: 'high in front', armRaise: 133, armPlane: 73, armTurn: -20, pronate: 58 },
  { name: 'overhead', armRaise: 163, armPlane: 30, armTurn: 42, pronate: 45 },
  { name: 'opening', armRaise: 135, armPlane: -12, armTurn: 75, pronate: 55 },
  { name: 'back', armRaise: 90, armPlane: -27, armTurn: 45, pronate: 65 },
  { name: 'falling', armRaise: 46, armPlane: -35, armTurn: 10, pronate: 72 },
];

export const motion: Motion = {
  cycle: true,
  keys: circle.map(({ name, ...arms }) => ({
    name,
    base: standing(),
    through: true,
    seconds: 0.4,
    effort: 0.4 + arms.armRaise / 275,
    pose: { ...arms, elbow: 6 },
    hands: 'prayer',
  })),
  view: { around: 50, above: 6 },
};
