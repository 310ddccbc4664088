import { back, flank, front, onNeck, top, type Sheet } from './sheet';

const abdominal = (bulge: number, ...fibres: Sheet['fibres']): Sheet => ({ muscle: 'abs', bulge, flat: true, fibres });
const serratusFinger = (...fibres: Sheet['fibres']): Sheet => ({
  muscle: 'serratus',
  bulge: 0.42,
  taper: [0.4, 1, 1],
  fibres,
});

// prettier-ignore
export const TRUNK_SHEETS: Sheet[] = [
  // Sternocleidomastoid, the scalenes behind it, and the throat.
  { muscle: 'neck', bulge: 0.6, taper: [0.15, 1, 0.7], flesh: [0.06, 0.92], fibres: [
    [onNeck(163, 92), onNeck(155.5, 44), front(1.5, 148.6)],
    [onNeck(163, 120), onNeck(155.5, 74), front(4.4, 149.2)]] },
  { muscle: 'neck', bulge: 0.12, fibres: [
    [onNeck(159.5, 116), onNeck(154, 84), top(7, 1)],
    [onNeck(160, 124), onNeck(154.5, 96), top(10, 0)]] },
  { muscle: null, bulge: 0.2, fibres: [
    [onNeck(158, 6), onNeck(154, 6), onNeck(150.5, 3)],
    [onNeck(159, 48), onNeck(155, 22), onNeck(151, 6)]] },
  // The collarbone, round the tip of the shoulder and along the spine of the shoulder blade.
  { muscle: null, bulge: 0, fibres: [[front(0.5, 147.2), front(7, 147.8), front(12, 148.3), top(16, -1)]] },
  { muscle: null, bulge: 0, fibres: [[top(16.4, -2), back(15.5, 147), back(12, 144.8), back(8.8, 142.6)]] },
  // Pectoralis major fans from the collarbone and breastbone to the arm.
  { muscle: ['upper-chest', 'middle-chest', 'lower-chest'], bulge: 1.75, flat: true, taper: [0.7, 1, 0.35], lean: [0.4, 0.9, 0.95], fibres: [
    [front(9, 146.3), front(15.4, 142.2), front(22.5, 138.2)],
    [front(2.5, 145.7), front(13, 141.6), front(22.5, 138)],
    [front(1, 140.8), front(12.5, 139.4), front(22.3, 137.8)],
    [front(1, 137.4), front(12.3, 136.2), front(22, 137.6)],
    [front(1, 134.2), front(12.3, 133.6), front(21.5, 137.4)],
    [front(1.1, 131.4), front(12, 131.2), front(21, 137.2)],
    [front(3, 129.6), front(11.6, 129.2), front(20.3, 136.8)]] },
  abdominal(0.5, [front(0.9, 127.6), front(0.9, 122.8)], [front(7.2, 126.6), front(7.2, 121.4)]),
  abdominal(0.66, [front(0.9, 121.4), front(0.9, 116.4)], [front(7.1, 120), front(6.9, 115.6)]),
  abdominal(0.66, [front(0.9, 115), front(0.9, 109.6)], [front(6.9, 114.3), front(6.6, 110.2)]),
  abdominal(0.66, [front(0.9, 108.2), front(0.9, 101), front(0.9, 94)], [front(6.5, 108.9), front(5.4, 101), front(2.4, 94)]),
  // The external oblique runs down and forward from the ribs.
  { muscle: 'obliques', bulge: 0.8, lean: [0.4, 0.7, 1.3], taper: [0.6, 1, 1], flesh: [0, 0.97], fibres: [
    [front(10, 126), front(9.3, 124), front(8.7, 122)],
    [front(11.4, 119.5), front(9.8, 115.5), front(8.3, 112)],
    [flank(117, 1.5), front(11.2, 108), front(6.4, 98.5)],
    [flank(114, -2), flank(108, 1), front(11.6, 102)],
    [back(10.4, 108), back(11.4, 105.8), flank(103.6, -2)]] },
  serratusFinger([flank(132.4, 0), flank(130.8, 3), flank(129.4, 5)], [flank(131.2, 0), flank(129.6, 3), flank(128.8, 5)]),
  serratusFinger([flank(129.2, -0.4), flank(127.4, 4), front(11.6, 125.8)], [flank(128, -0.4), flank(126.2, 4), front(11.7, 125.2)]),
  serratusFinger([flank(126, -0.6), flank(124.2, 3.5), front(11.9, 122.4)], [flank(124.8, -0.6), flank(123, 3.5), front(12, 121.9)]),
  serratusFinger([flank(122.6, -0.8), flank(121, 2.2), flank(119.4, 4.4)], [flank(121.4, -0.8), flank(119.8, 2), flank(119, 4.2)]),
  // The hollow of the armpit.
  { muscle: null, bulge: 0, fibres: [[[16.4, 134.4, -0.8], [19, 136.4, -1], [22, 136, -1.4]]] },
  // Trapezius: a diamond from the skull to the shoulder to the middle of the back.
  { muscle: ['traps', 'upper-back'], bulge: 1, taper: [0.9, 1, 0.6], lean: [0.9, 1, 0.7], flesh: [0.02, 1], fibres: [
    [onNeck(162.5, 140), onNeck(155.5, 116), top(13, -1.2)],
    [onNeck(162.5, 173), back(5, 153.6), top(14.8, -3)],
    [back(0.8, 152), back(8, 149.6), back(14.4, 148)],
    [back(0.8, 144.5), back(6.5, 145.2), back(11.6, 145.8)],
    [back(0.8, 137.5), back(5, 141.2), back(9, 144.2)],
    [back(0.8, 129), back(4.6, 136), back(7.6, 142.8)],
    [back(0.8, 119.5), back(5.2, 130.5), back(7.6, 140.5)]] },
  // Infraspinatus, and teres major below it.
  { muscle: 'rotator-cuff', bulge: 0.55, fibres: [
    [back(9.2, 141), back(12.5, 140.4), back(15.4, 139.6)],
    [back(8, 133), back(12.5, 135.4), back(17, 138.4)]] },
  { muscle: 'upper-back', bulge: 0.65, fibres: [
    [back(9.6, 131.8), back(15, 135), back(19.6, 137.8)],
    [back(11, 130.8), back(15.4, 133.2), back(19.4, 136.4)]] },
  { muscle: 'lats', bulge: 1.1, taper: [0.35, 1, 0.7], lean: [0.6, 1, 1.1], flesh: [0.06, 1], fibres: [
    [back(6, 128.8), back(11.5, 128.8), back(17, 133.2)],
    [back(3.2, 120.5), back(11.2, 124), flank(132.6, -4.8)],
    [back(6.6, 113.5), back(11.6, 119.5), flank(132.4, -3.4)],
    [back(8.6, 107), flank(118, -2.6), flank(132, -2.2)]] },
  { muscle: 'lower-back', bulge: 1, taper: [0.4, 1, 0.7], flesh: [0.1, 1], fibres: [
    [back(0.9, 99), back(0.9, 109), back(0.9, 117.5)],
    [back(5, 103), back(6, 109.5), back(2.8, 118)]] },
];
