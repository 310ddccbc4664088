import { Color } from 'three';
import { STAGE_COLOUR } from '../look';

/** The stage's shaders write display colour themselves, so three.js must pass this through unconverted. */
export const STAGE_RGB = new Color(STAGE_COLOUR).convertLinearToSRGB();
export const STAGE_GLSL = `vec3(${STAGE_RGB.toArray().join(', ')})`;
