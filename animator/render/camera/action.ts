import { Vector3 } from 'three';
import type { Piece } from '../../equipment/prop';
import type { Frame, View } from '../../motion/performance';
import { bodyView } from '../../rig/body-view';
import { BODY_BONES, BONE, BONES, SIDES, type BoneName } from '../../rig/skeleton';
import { piecePatches } from '../patches';
import type { Cloud } from './camera';
import type { Samples } from './samples';

export interface Framing extends View {
  /** With a `focus`, keeps the moving framed pieces whole all the same. */
  withLoad?: boolean;
}

/** A close view of a hand keeps what is this near its grip, such as a dumbbell. */
const HELD_REACH = 22;

const bodyBoneOf = (bone: number): BoneName =>
  bone < BODY_BONES.length ? BONES[bone].name : bodyBoneOf(BONE[BONES[bone].parent!]);

/** Whether each sample is on one of the bones. */
export function samplesOn({ figure, vertices }: Samples, bones?: readonly BoneName[]) {
  const chosen = BONES.map((_, bone) => !bones || bones.includes(bodyBoneOf(bone)));
  return vertices.map((vertex) => chosen[figure.bone[vertex]]);
}

function pointsWhere(position: Float32Array, keep: (point: number) => boolean) {
  const kept: number[] = [];
  for (let i = 0; i < position.length; i += 3)
    if (keep(i / 3)) kept.push(position[i], position[i + 1], position[i + 2]);
  return Float32Array.from(kept);
}

const framedClouds = (pieces: readonly Piece[]) =>
  pieces.filter(({ framed }) => framed).map((piece) => piecePatches(piece).position);

/** What the picture must hold: the skin and the framed pieces, or only the `focus` bones and what they hold. */
export function actionOf(
  samples: Samples,
  frames: readonly Frame[],
  fixedPieces: readonly Piece[],
  { focus, withLoad }: Framing,
): Cloud[] {
  if (!focus) {
    const moving = frames.flatMap(({ stance, pieces }) => [samples.posed(stance).position, ...framedClouds(pieces)]);
    return [...moving, ...framedClouds(fixedPieces)];
  }
  const focused = samplesOn(samples, focus);
  const hands = SIDES.filter((side) => focus.includes(`hand${side}`));
  const point = new Vector3();
  return frames.flatMap(({ stance, pieces }) => {
    const grips = hands.map((side) => bodyView(stance.bones).grip(side).point);
    const held = framedClouds(pieces).map((cloud) =>
      withLoad
        ? cloud
        : pointsWhere(cloud, (i) => grips.some((grip) => grip.distanceTo(point.fromArray(cloud, 3 * i)) < HELD_REACH)),
    );
    return [pointsWhere(samples.posed(stance).position, (i) => focused[i]), ...held];
  });
}
