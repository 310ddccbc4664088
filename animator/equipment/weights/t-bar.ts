import { spot } from '../parts/contacts';
import { placed, type Placement } from '../parts/placement';
import { loadedSleeve } from '../parts/plates';
import { ACROSS, along, box, capsule, disc, FORWARD, framed, handGrip, held, rod, vec } from '../parts/solids';
import { carry, guidedHandle, hinge, pair } from '../parts/tracks';
import type { BodyView } from '../prop';

/** A barbell hinged on the floor behind the figure, with a V-handle under its loaded end. */
export function tBar(options: Placement = {}) {
  const pivot = vec([0, 7, -138]);
  const onBar = (distance: number) => along(pivot, FORWARD, distance);
  const hand = onBar(166).add(vec([8, 11, 0]));
  const track = hinge(pivot, ACROSS, hand);
  const [inner, ...sleeve] = loadedSleeve(onBar(179), FORWARD, 41, ['medium', 'medium', 'medium']);
  const bar = [
    rod(onBar(-3), onBar(28), 3.3, 'frame'),
    rod(onBar(28), onBar(41), 2.5),
    rod(onBar(41), onBar(179), 1.5),
    framed(inner),
    ...sleeve,
    ...pair(
      handGrip(hand, FORWARD, 13),
      ...[-6.5, 6.5].map((end) => held(capsule(along(hand, FORWARD, end), onBar(166 + end / 2), 0.9))),
    ),
  ];
  const fixed = [
    box([34, 1.6, 34], [0, 0.8, pivot.z], 'iron'),
    ...pair(box([1.2, 11, 10], [4.4, 6, pivot.z], 'frame')),
    disc(pivot, ACROSS, 1.2, 13, 'steel'),
  ];
  const moving = (body: BodyView) => carry(track, bar, body.grip('L').point);
  const near = (y: number, z: number) => spot(track.follow(vec([0, y, z])).point(hand));
  return placed(
    'T-bar',
    options,
    { fixed, moving },
    { handle: guidedHandle('T-bar', track, FORWARD), start: near(54, 22), end: near(86, 8) },
  );
}
