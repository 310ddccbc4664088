import { back, cuff, front, onArm, top, type Sheet } from './sheet';

// prettier-ignore
export const ARM_SHEETS: Sheet[] = [
  // The deltoid's three heads meet half way down the arm.
  { muscle: 'front-shoulder', bulge: 0.85, taper: [0.6, 1, 0.8], lean: [1.2, 1, 0.5], fibres: [
    [front(11.2, 146.7), front(17, 142.9), onArm(8.5, 6), onArm(13.5, 60)],
    [front(15.6, 147.6), onArm(1.5, 38), onArm(8, 50), onArm(14, 76)]] },
  { muscle: 'side-shoulder', bulge: 0.65, taper: [0.3, 1, 0.9], lean: [0.7, 1, 0.7], flesh: [0.02, 0.98], fibres: [
    [top(18.6, 0.8), onArm(3, 54), onArm(9, 65), onArm(15, 85)],
    [top(18.6, -3.8), onArm(3, 122), onArm(9, 113), onArm(15, 96)]] },
  { muscle: 'rear-shoulder', bulge: 0.85, taper: [0.6, 1, 0.8], lean: [0.5, 1, 1.2], flesh: [0.03, 1], fibres: [
    [back(16.4, 146.2), onArm(2, 138), onArm(8, 128), onArm(14, 105)],
    [back(11.2, 143), back(17, 140.8), onArm(8, 172), onArm(13, 122)]] },
  // Biceps, and brachialis beside it.
  { muscle: 'biceps', bulge: 1.2, taper: [0.5, 1, 0.4], flesh: [0, 0.9], fibres: [
    [onArm(10, -4), onArm(19, 40), onArm(29.5, 2)],
    [onArm(8.5, -55), onArm(19, -64), onArm(29.5, -22)]] },
  { muscle: 'biceps', bulge: 0.45, fibres: [
    [onArm(16, 62), onArm(21, 58), onArm(26, 38)],
    [onArm(17, 90), onArm(21, 84), onArm(24.5, 60)]] },
  // The triceps' outer and long heads make a horseshoe round their flat tendon.
  { muscle: 'triceps', bulge: 0.95, taper: [0.7, 1, 0.5], fibres: [
    [onArm(15.5, 114), onArm(20, 104), onArm(26, 126)],
    [onArm(11.5, 164), onArm(16.5, 168), onArm(21.5, 156)]] },
  { muscle: 'triceps', bulge: 1, taper: [0.6, 1, 0.6], fibres: [
    [onArm(8, 194), onArm(15, 184), onArm(21.5, 196)],
    [onArm(8.5, 255), onArm(17, 270), onArm(27, 245)]] },
  { muscle: 'triceps', bulge: 0.08, flesh: [0, 0.15], fibres: [
    [onArm(21, 174), onArm(25, 154), onArm(27.5, 156)],
    [onArm(21, 180), onArm(25, 200), onArm(27.5, 212)]] },
  // The point of the elbow, and the ulna.
  { muscle: null, bulge: 0, fibres: [[onArm(30, 150), onArm(30.5, 200), onArm(29.5, 262)]] },
  { muscle: null, bulge: 0, fibres: [[onArm(31, 190), onArm(34, 198)]] },
  // Brachioradialis, the wrist's flexors and then its extensors.
  { muscle: 'forearms', bulge: 0.8, taper: [0.8, 1, 0], flesh: [0, 0.8], fibres: [
    [onArm(24, 82), onArm(33, 18), onArm(52, 62)],
    [onArm(25.5, 106), onArm(34, 78), onArm(52, 86)]] },
  { muscle: 'forearms', bulge: 0.6, taper: [1, 1, 0], flesh: [0, 0.76], fibres: [
    [onArm(31.5, -34), onArm(39, 4), onArm(52, 32)],
    [onArm(30.5, -64), onArm(40, -38), onArm(52, -12)]] },
  { muscle: 'forearms', bulge: 0.6, taper: [1, 1, 0], flesh: [0, 0.82], fibres: [
    [onArm(31.5, -82), onArm(40, -56), onArm(52, -34)],
    [onArm(33, -140), onArm(41, -140), onArm(52, -120)]] },
  { muscle: 'forearms', bulge: 0.6, taper: [1, 1, 0], flesh: [0, 0.78], fibres: [
    [onArm(28.5, 112), onArm(37, 96), onArm(52, 104)],
    [onArm(30, 130), onArm(39, 132), onArm(52, 150)]] },
  { muscle: 'forearms', bulge: 0.42, taper: [1, 1, 0], flesh: [0, 0.78], fibres: [
    [onArm(32, 144), onArm(41, 152), onArm(52, 170)],
    [onArm(33.5, 178), onArm(42, 198), onArm(52, 215)]] },
  cuff(onArm, 54, 56),
];
