import { carriedBar, throughHands } from '../parts/contacts';
import { loadedSleeve, PLATES, type PlateSize } from '../parts/plates';
import { along, bothSides, framed, grip, soft, vec, type Point } from '../parts/solids';
import { roller } from '../parts/upholstery';
import type { BodyView, Piece, Prop } from '../prop';

const HALF_SHAFT = 68;
const SLEEVE = 41;
const HIP_PAD_RADIUS = 4;

const LOADS: Record<PlateSize, PlateSize[]> = {
  full: ['full', 'medium'],
  medium: ['medium', 'small'],
  small: ['small', 'small'],
};

export function olympicBar(centre: Point, axis: Point, plates: PlateSize): Piece[] {
  return [
    framed(grip(along(centre, axis, -HALF_SHAFT), along(centre, axis, HALF_SHAFT), 'steel')),
    ...bothSides((out) => {
      const outward = vec(axis).multiplyScalar(out);
      const [inner, ...rest] = loadedSleeve(along(centre, outward, HALF_SHAFT), outward, SLEEVE, LOADS[plates]);
      return [framed(inner), ...rest];
    }),
  ];
}

/** A 2.2 m bar carried in both hands. `hipPad` wraps its middle in foam, for a hip thrust. */
export function barbell(settings: { plates?: PlateSize; hipPad?: boolean } = {}) {
  const { plates = 'full', hipPad = false } = settings;
  const moving = (body: BodyView) => {
    const { centre, axis } = throughHands(body);
    return [...olympicBar(centre, axis, plates), ...(hipPad ? [soft(roller(centre, 40, axis, HIP_PAD_RADIUS))] : [])];
  };
  const prop: Prop = { name: 'barbell', settings, fixed: [], moving };
  return { ...prop, handle: carriedBar('barbell'), floorHeight: PLATES[plates].radius };
}
