// Anti-aliasing after the manner of FXAA, on brightness alone: a video's colour is already averaged over four pixels.
// Without a GPU, multisampling costs ten times as much, and a shader would work on every pixel rather than on edges.

const LEAST_CONTRAST = 14;
const LONGEST_STEP = 24;

/** How many pixels an edge runs on before it steps aside: positive if it steps over the pixel at `at`. */
function runLength(luma: Uint8Array, at: number, across: number, along: number) {
  const pair = luma[at] + luma[at + across];
  const contrast = luma[at + across] - luma[at];
  for (let length = 1; length < LONGEST_STEP; length++) {
    const next = at + length * along;
    if (next + across < 0 || next < 0 || next + across >= luma.length || next >= luma.length) break;
    const change = luma[next] + luma[next + across] - pair;
    if (2 * Math.abs(change) >= Math.abs(contrast)) return change * contrast > 0 ? length : -length;
  }
  return -LONGEST_STEP;
}

function smoothed(luma: Uint8Array, at: number, width: number) {
  const bend = (centre: number, step: number) => Math.abs(luma[centre - step] + luma[centre + step] - 2 * luma[centre]);
  const isLevel =
    2 * bend(at, width) + bend(at - 1, width) + bend(at + 1, width) >=
    2 * bend(at, 1) + bend(at - width, 1) + bend(at + width, 1);
  const side = isLevel ? width : 1;
  const along = isLevel ? 1 : width;
  const across = Math.abs(luma[at + side] - luma[at]) > Math.abs(luma[at - side] - luma[at]) ? side : -side;
  const one = runLength(luma, at, across, along);
  const other = runLength(luma, at, across, -along);
  const length = Math.abs(one) + Math.abs(other) - 1;
  const toStep = Math.min(one > 0 ? one : Infinity, other > 0 ? other : Infinity);
  // The true edge cuts half of the pixel at the step, and nothing by the middle of the run.
  const share = 2 * toStep - 1 === length ? 1 / (8 * length) : Math.max(0.5 - (toStep - 0.5) / length, 0);
  return luma[at] + share * (luma[at + across] - luma[at]) + 0.5;
}

/** Copies a plane of brightness into `target`, with the stairs of its edges evened out. */
export function smoothEdges(luma: Uint8Array, width: number, target: Uint8Array) {
  target.set(luma);
  const fours = new Int32Array(luma.buffer, luma.byteOffset, luma.length >> 2);
  const row = width >> 2;
  for (let four = row + 1; four < fours.length - row - 1; four++) {
    const here = fours[four];
    if (
      here === fours[four - 1] &&
      here === fours[four + 1] &&
      here === fours[four - row] &&
      here === fours[four + row]
    )
      continue;
    for (let at = 4 * four; at < 4 * four + 4; at++) {
      const twice = 2 * luma[at];
      const isEdge =
        Math.abs(luma[at - 1] + luma[at + 1] - twice) >= LEAST_CONTRAST ||
        Math.abs(luma[at - width] + luma[at + width] - twice) >= LEAST_CONTRAST;
      if (isEdge) target[at] = smoothed(luma, at, width);
    }
  }
}
