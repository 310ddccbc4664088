import { radians, type Vec3 } from './maths';

/** A left limb's own axes in the bind pose: [outward, down the limb, forward]. */
export interface LimbFrame {
  /** Degrees that the bind pose holds the limb out to the side. */
  spread: number;
  toLocal(point: Vec3): Vec3;
  toBind(point: Vec3): Vec3;
}

function limbFrame([ox, oy, oz]: Vec3, spread: number): LimbFrame {
  const sin = Math.sin(radians(spread));
  const cos = Math.cos(radians(spread));
  return {
    spread,
    toLocal: ([x, y, z]) => [(x - ox) * cos + (y - oy) * sin, (x - ox) * sin - (y - oy) * cos, z - oz],
    toBind: ([out, down, forward]) => [ox + out * cos + down * sin, oy + out * sin - down * cos, oz + forward],
  };
}

/** The palm faces forward, so the thumb is on the outward side. */
export const ARM = limbFrame([18.5, 143.5, -1.5], 55);
export const LEG = limbFrame([8.8, 94, 0], 10);
