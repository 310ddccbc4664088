import { Box3, Vector3 } from 'three';
import { mat } from '../equipment';
import type { PosedBody } from '../solver/posed-body';

const USUAL_LENGTH_CM = 183;
const USUAL_WIDTH_CM = 62;
const MARGIN_CM = 24;

/** A mat under all the skin that touches the floor in any of these poses. */
export function matUnder(bodies: readonly PosedBody[]) {
  const footprint = new Box3();
  const sample = new Vector3();
  for (const body of bodies) {
    const { vertices, position } = body.skin;
    for (const vertex of vertices) if (sample.fromArray(position, vertex * 3).y < 2) footprint.expandByPoint(sample);
  }
  const [size, centre] = [footprint.getSize(new Vector3()), footprint.getCenter(new Vector3())];
  const crosswise = size.x > USUAL_WIDTH_CM && size.x > size.z * 1.3;
  const length = Math.max(USUAL_LENGTH_CM, (crosswise ? size.x : size.z) + MARGIN_CM);
  return mat({ at: [centre.x, centre.z], turn: crosswise ? 90 : 0, length });
}
