// What clips to the end of a cable. Each follows the figure and hangs towards the pulley.
import type { Vector3 } from 'three';
import { HANDLE_RADIUS } from '../../rig/hand-shapes';
import { smoothstep } from '../../rig/maths';
import { SIDES, type Side } from '../../rig/skeleton';
import { carriedBar, loose, riding, throughHands } from '../parts/contacts';
import {
  along,
  between,
  bothSides,
  capsule,
  disc,
  framed,
  grip,
  handGrip,
  held,
  rod,
  roundedProfile,
  soft,
  towards,
  tube,
  turned,
  vec,
} from '../parts/solids';
import type { BodyView, Handle, Piece } from '../prop';

export interface Attachment {
  handle: Handle;
  /** `hook` is where the cable clips on. */
  hang(body: BodyView, pulley: Vector3, keys: readonly BodyView[]): { hook: Vector3; pieces: Piece[] };
}

const HALF_GRIP = 6.5;
const gripEnds = (point: Vector3, axis: Vector3) => [1, -1].map((end) => along(point, axis, end * HALF_GRIP));

function stirrup(point: Vector3, axis: Vector3, pull: Vector3) {
  const square = vec(pull).projectOnPlane(axis);
  const hook = along(along(point, square, 7), pull, 8);
  const straps = gripEnds(point, axis).flatMap((end) => tube([end, along(end, square, 5), hook], 0.6, 'steel'));
  return { hook, pieces: [handGrip(point, axis, 2 * HALF_GRIP), ...straps.map(soft)] };
}

const dHandle = (side: Side): Attachment => ({
  handle: loose('D-handle'),
  hang: (body, pulley) => {
    const { point, thumb, knuckles, palm } = body.grip(side);
    const pull = towards(point, pulley);
    // Pulled back along the forearm, it rides over the back of the wrist.
    pull.addScaledVector(palm, -0.7 * smoothstep(0.4, 1, -pull.dot(knuckles))).normalize();
    return stirrup(point, thumb, pull);
  },
});

const sharedHandle = (): Attachment => ({
  handle: loose('D-handle'),
  hang: (body, pulley) => {
    const { centre } = throughHands(body);
    return stirrup(centre, body.grip('L').thumb.add(body.grip('R').thumb).normalize(), towards(centre, pulley));
  },
});

/** Straight for `half` either side of its swivel, with `tip` more bent away from the pulley. */
const swivelBar = (name: string, half: number, tip: number) => (): Attachment => ({
  handle: carriedBar(name),
  hang: (body, pulley) => {
    const { centre, axis } = throughHands(body);
    const pull = towards(centre, pulley).projectOnPlane(axis).normalize();
    const hook = along(centre, pull, 5);
    const halves = bothSides((out) => {
      const end = along(centre, axis, out * half);
      const cap = capsule(end, along(along(end, axis, out * (tip + 1)), pull, -tip / 2), 1.7, 'rubber');
      return [framed(grip(centre, end, 'steel')), held(cap)];
    });
    return { hook, pieces: [...halves, held(disc(centre, axis, 2.2, 4, 'iron')), soft(rod(centre, hook, 0.9))] };
  },
});

const ROPE_LEG = 31;

const rope = (): Attachment => ({
  handle: loose('rope'),
  hang: (body, pulley, keys) => {
    // It leaves each fist on the side that faces the pulley over the motion as a whole.
    const facing = keys
      .map((key) => key.grip('L'))
      .reduce((sum, { point, thumb }) => sum + thumb.dot(towards(point, pulley)), 0);
    const fists = SIDES.map((side) => {
      const { point, thumb } = body.grip(side);
      const lead = facing < 0 ? thumb.negate() : thumb;
      return { lead, exit: along(point, lead, 5.5), knob: along(point, lead, -7) };
    });
    const middle = between(fists[0].exit, fists[1].exit);
    const slack = Math.sqrt(Math.max(ROPE_LEG ** 2 - middle.distanceToSquared(fists[0].exit), 8 ** 2));
    const clamp = along(middle, towards(middle, pulley), slack);
    const hook = along(clamp, towards(clamp, pulley), 3);
    const legs = fists.flatMap(({ lead, exit, knob }) => [
      ...tube([knob, exit, clamp], HANDLE_RADIUS, 'rubber').map(soft),
      framed(held(turned(roundedProfile(2.9, 3.6, 1.5), knob, lead, 'iron'))),
    ]);
    return { hook, pieces: [...legs, soft(capsule(clamp, hook, 2.1))] };
  },
});

const vHandle = (): Attachment => ({
  handle: loose('V-handle'),
  hang: (body, pulley) => {
    const { centre } = throughHands(body);
    const hook = along(centre, towards(centre, pulley), 17);
    const pieces = bothSides((_, side) => {
      const { point, thumb } = body.grip(side);
      const struts = gripEnds(point, thumb).map((end) => held(capsule(end, hook, 0.8)));
      return [handGrip(point, thumb, 2 * HALF_GRIP), ...struts];
    });
    return { hook, pieces };
  },
});

const ankleCuff = (side: Side): Attachment => ({
  handle: loose('ankle cuff'),
  hang: (body, pulley) => {
    const centre = riding(body, `shin${side}`, [0, -38, 0.7]);
    const shin = body.direction(`shin${side}`, [0, 1, 0]);
    const hook = along(centre, towards(centre, pulley).projectOnPlane(shin).normalize(), 4.6);
    return { hook, pieces: [soft(turned(roundedProfile(4.5, 7, 0.8), centre, shin, 'pad'))] };
  },
});

export const ATTACHMENTS = {
  handle: dHandle,
  sharedHandle,
  bar: swivelBar('straight bar', 29, 0),
  wideBar: swivelBar('wide bar', 46, 13),
  rope,
  vHandle,
  cuff: ankleCuff,
} satisfies Record<string, (side: Side) => Attachment>;

export type AttachmentName = keyof typeof ATTACHMENTS;
