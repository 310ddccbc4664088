import { back, cuff, flank, front, onLeg, type Sheet } from './sheet';

// prettier-ignore
export const LEG_SHEETS: Sheet[] = [
  { muscle: 'glutes', bulge: 1.1, fibres: [
    [back(4.6, 100.6), back(11, 97.6), onLeg(3, 118)],
    [back(1, 96), back(8, 92), onLeg(7, 122)],
    [back(1.4, 88), back(7, 85.6), onLeg(10.5, 138)]] },
  { muscle: 'abductors', bulge: 0.6, fibres: [
    [back(8.4, 102.4), back(12.6, 99.4), onLeg(1, 106)],
    [flank(101.6, 2), flank(98.5, 2), onLeg(1, 80)]] },
  // Tensor fasciae latae, and iliopsoas in the fold of the hip.
  { muscle: 'hip-flexors', bulge: 0.4, fibres: [
    [front(6.8, 95), onLeg(4, -30), onLeg(9, -28)],
    [front(11, 99.4), onLeg(0, 14), onLeg(5, 14)],
    [front(13.4, 100.4), onLeg(1, 62), onLeg(9, 72)]] },
  { muscle: null, bulge: 0, fibres: [
    [front(0.4, 91.5), front(0.4, 86), [0.4, 83, 0]],
    [front(4, 92), front(2.6, 86.5), [1, 83, 0]]] },
  // Sartorius winds from the hip to the inside of the knee.
  { muscle: 'quads', bulge: 0.35, taper: [1, 1, 0.2], flesh: [0, 0.86], fibres: [
    [onLeg(10, -14), onLeg(17, -36), onLeg(25, -60), onLeg(35, -98), onLeg(42, -102)],
    [onLeg(11, -22), onLeg(17, -44), onLeg(25, -68), onLeg(35, -105), onLeg(42, -107)]] },
  // Rectus femoris, vastus lateralis and the teardrop of vastus medialis.
  { muscle: 'quads', bulge: 1.1, taper: [0.8, 1.1, 0.05], flesh: [0, 0.84], fibres: [
    [onLeg(7, 4), onLeg(17, -20), onLeg(27, -14), onLeg(37, -4)],
    [onLeg(7, 32), onLeg(17, 32), onLeg(27, 24), onLeg(37, 10)]] },
  { muscle: 'quads', bulge: 1.2, taper: [0.6, 1, 0.7], flesh: [0, 0.99], fibres: [
    [onLeg(10, 50), onLeg(24, 38), onLeg(35.5, 30)],
    [onLeg(11.5, 90), onLeg(24, 100), onLeg(36, 72)]] },
  { muscle: 'quads', bulge: 1.35, taper: [0.3, 0.9, 1.1], fibres: [
    [onLeg(22, -33), onLeg(32, -20), onLeg(38, -26)],
    [onLeg(23, -43), onLeg(33, -78), onLeg(40, -70)]] },
  // The iliotibial band.
  { muscle: null, bulge: 0, fibres: [[onLeg(3.5, 94), onLeg(13, 106), onLeg(26, 112), onLeg(42, 92)]] },
  { muscle: 'adductors', bulge: 0.5, fibres: [
    [onLeg(8, -46), onLeg(14, -46), onLeg(21, -66)],
    [onLeg(11, -82), onLeg(18, -82), onLeg(27, -86)]] },
  { muscle: 'adductors', bulge: 0.55, fibres: [
    [onLeg(11, -95), onLeg(22, -95), onLeg(33, -114)],
    [onLeg(12, -142), onLeg(22, -128), onLeg(33, -120)]] },
  // Biceps femoris and semitendinosus part above the back of the knee.
  { muscle: 'hamstrings', bulge: 1.05, taper: [0.7, 1, 0.15], flesh: [0, 0.9], fibres: [
    [onLeg(13, 142), onLeg(26, 126), onLeg(42, 120)],
    [onLeg(12, 176), onLeg(26, 176), onLeg(39.5, 152)]] },
  { muscle: 'hamstrings', bulge: 1.05, taper: [0.7, 1, 0.25], flesh: [0, 0.92], fibres: [
    [onLeg(12, 186), onLeg(26, 186), onLeg(39.5, 202)],
    [onLeg(12, 206), onLeg(26, 222), onLeg(42, 236)]] },
  // The knee, front and back, and the shin bone.
  { muscle: null, bulge: 0, fibres: [
    [onLeg(41, 70), onLeg(39.5, 25), onLeg(38.5, 0), onLeg(41.5, -25), onLeg(43.5, -70)],
    [onLeg(46, 104), onLeg(47, 60), onLeg(50, 0), onLeg(50, -60), onLeg(46, -100)]] },
  { muscle: null, bulge: 0, fibres: [[onLeg(39, 178), onLeg(42, 180)]] },
  { muscle: null, bulge: 0, fibres: [
    [onLeg(52, -10), onLeg(66, -16), onLeg(81, -34)],
    [onLeg(52, -52), onLeg(66, -48), onLeg(81, -66)]] },
  // The two heads of gastrocnemius, soleus either side of them, and the Achilles tendon.
  { muscle: 'calves', bulge: 1.15, taper: [0.05, 1, 0.85], flesh: [0.08, 1], fibres: [
    [onLeg(44.5, 142), onLeg(54, 116), onLeg(62.5, 138)],
    [onLeg(44, 172), onLeg(55, 175), onLeg(63.5, 170)]] },
  { muscle: 'calves', bulge: 1.35, taper: [0.05, 1, 0.9], flesh: [0.08, 1], fibres: [
    [onLeg(44, 190), onLeg(55, 186), onLeg(65.5, 192)],
    [onLeg(46, 226), onLeg(56, 278), onLeg(65, 244)]] },
  { muscle: 'calves', bulge: 0.4, taper: [0.7, 1, 0], flesh: [0, 0.85], fibres: [
    [onLeg(57, 104), onLeg(68, 108), onLeg(80, 125)],
    [onLeg(66, 146), onLeg(72, 152), onLeg(80, 148)]] },
  { muscle: 'calves', bulge: 0.45, taper: [0.7, 1, 0], flesh: [0, 0.85], fibres: [
    [onLeg(62, 290), onLeg(70, 284), onLeg(80, 258)],
    [onLeg(68, 222), onLeg(73, 210), onLeg(80, 216)]] },
  { muscle: 'calves', bulge: 0.25, flesh: [0, 0.05], fibres: [
    [onLeg(66, 162), onLeg(73, 170), onLeg(80, 174)],
    [onLeg(68, 204), onLeg(73, 192), onLeg(80, 188)]] },
  // Tibialis anterior, and the peroneals outside it.
  { muscle: 'shins', bulge: 0.6, taper: [0.7, 1, 0], flesh: [0, 0.8], fibres: [
    [onLeg(50.5, 20), onLeg(63, 4), onLeg(80, -6)],
    [onLeg(49.5, 58), onLeg(63, 56), onLeg(80, 42)]] },
  { muscle: 'shins', bulge: 0.35, taper: [0.7, 1, 0], flesh: [0, 0.8], fibres: [
    [onLeg(50, 76), onLeg(64, 72), onLeg(80, 72)],
    [onLeg(50, 98), onLeg(64, 92), onLeg(80, 102)]] },
  cuff(onLeg, 82.5, 85),
];
