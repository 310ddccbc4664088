// Draws the app's icons from its mark: an S of three muscle fibres that swell in the middle and meet at each end.
import sharp from 'sharp';

import { colours } from '../src/lib/theme';

const STEPS = 240;
const BOWL = { width: 0.27, height: 0.225, sweep: Math.PI * 1.36 };
const FIBRE = { spacing: 0.088, thickness: 0.068 };

/** The S's centre line, from its upper tip (0) to its lower tip (1), in a unit square about the origin. */
function spine(along: number) {
  const half = along < 0.5 ? -1 : 1;
  const turn = Math.abs(along * 2 - 1) * BOWL.sweep;
  // The two bowls would meet on the level; this tips their join into the diagonal of a letter.
  const slope = 0.085 * Math.sin(turn) * Math.exp(-turn * turn * 0.45);
  return { x: half * BOWL.width * Math.sin(turn), y: half * (BOWL.height * (1 - Math.cos(turn)) + slope) };
}

function edge(offset: number) {
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const along = step / STEPS;
    const [before, here, after] = [along - 1e-4, along, along + 1e-4].map(spine);
    const heading = Math.atan2(after.y - before.y, after.x - before.x);
    const reach = offset * Math.sin(Math.PI * along) ** 0.85;
    return `${here.x - Math.sin(heading) * reach},${here.y + Math.cos(heading) * reach}`;
  });
}

const fibres = [-1, 0, 1].map((lane) => {
  const [near, far] = [-0.5, 0.5].map((side) => edge(lane * FIBRE.spacing + side * FIBRE.thickness));
  return `<polygon points="${[...near, ...far.reverse()].join(' ')}"/>`;
});

function draw(name: string, pixels: number, scale: number, background?: string) {
  const mark = `<g fill="${colours.lime}" transform="scale(${scale * 1000}) skewX(-8)">${fibres.join('')}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-500 -500 1000 1000">${mark}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`src/assets/images/${name}.png`);
}

void Promise.all([
  draw('icon', 1024, 0.68, colours.ground),
  // Android's launchers may crop to a circle 61% as wide as the image.
  draw('adaptive-icon', 1024, 0.48),
  draw('logo', 512, 0.92),
  draw('favicon', 64, 0.8, colours.ground),
]);
