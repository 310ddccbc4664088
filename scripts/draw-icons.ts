// Draws the app's icons from its mark: an S of three muscle fibres that swell in the middle and meet at each end.
import sharp from 'sharp';

import { colours } from '../src/lib/theme';

const STEPS = 240;
const LENGTH = 2.15;
const FIBRE = { spacing: 0.088, thickness: 0.066 };

/** The S's direction, from its upper tip (-1) to its lower tip (1): a straight diagonal that curls into two bowls. */
const headingAt = (along: number) => 0.25 + 5.1 * (Math.hypot(along, 0.34) - 0.34);

/** A line beside the S's centre, which is the origin. */
function edge(offset: number) {
  const half = (direction: number) => {
    let [x, y] = [0, 0];
    return Array.from({ length: STEPS }, (_, step) => {
      const along = (step + 1) / STEPS;
      const heading = headingAt(along);
      x += (direction * Math.cos(heading) * LENGTH) / 2 / STEPS;
      y += (direction * Math.sin(heading) * LENGTH) / 2 / STEPS;
      const reach = offset * Math.cos((along * Math.PI) / 2) ** 0.85;
      return `${x - Math.sin(heading) * reach},${y + Math.cos(heading) * reach}`;
    });
  };
  return [...half(-1).reverse(), ...half(1)];
}

const fibres = [-1, 0, 1].map((lane) => {
  const [near, far] = [-0.5, 0.5].map((side) => edge(lane * FIBRE.spacing + side * FIBRE.thickness));
  return `<polygon points="${[...near, ...far.reverse()].join(' ')}"/>`;
});

function draw(name: string, pixels: number, scale: number, background?: string) {
  const mark = `<g fill="${colours.lime}" transform="scale(${scale * 1020} ${scale * 800}) rotate(26)">${fibres.join('')}</g>`;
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
