import { greatest } from 'd3-array';
import { BufferAttribute, Matrix4, Vector3 } from 'three';
import { catalogue } from '../../../src/data/catalogue';
import type { BodyMasks } from '../../../src/data/media-types';
import type { BodyFrame } from '../../../src/data/schema';
import type { Figure } from '../../figure/figure';
import type { Frame } from '../../motion/performance';
import { digitRotations } from '../../rig/hand-shapes';
import { placeBones, placeDigits } from '../../rig/kinematics';
import { radians } from '../../rig/maths';
import { anglesOf, type Pose } from '../../rig/pose';
import { frameOn, type Camera } from '../camera/camera';
import { samplesOf } from '../camera/samples';
import { bodyFile, MASKS_FILE, save } from '../media/files';
import { pictureOf } from '../pictures';
import { settingFor } from '../setting';
import type { Studio } from '../studio';
import { outlineOf, PIXELS_PER_CELL, runsOf, type Labels } from './mask';

const SHARP = { width: 750, height: 1750 };
const SMALL_WIDTH = 390;
const MASK = { width: 96, height: 224 };
const LABELS = { width: MASK.width * PIXELS_PER_CELL, height: MASK.height * PIXELS_PER_CELL };
const FILL = 0.98;
/** A square view from the front or back wins unless another shows this much more of a muscle. */
const SQUARE_VIEW_FAVOUR = 1.25;

const STANDING: Pose = { armRaise: 14, armTurn: -10, elbow: 9, pronate: 35, hipOut: 4, hipTurn: 7, ankleSide: -4 };

const turnBy = (angle: number) => new Matrix4().makeRotationY(radians(angle));

function standingFrame(): Frame {
  const relaxed = digitRotations('relaxed');
  const bones = placeDigits(placeBones(anglesOf(STANDING)), { L: relaxed, R: relaxed });
  return { stance: { bones, chest: 0.3, belly: 0 }, effort: 0, pieces: [] };
}

/** One framing that holds the figure at every angle, so that it turns on the spot. */
function cameraRound(figure: Figure, { stance }: Frame) {
  const { position } = samplesOf(figure).posed(stance);
  const turned = catalogue.bodyFrames.map(
    ({ angleDeg }) => new BufferAttribute(position.slice(), 3).applyMatrix4(turnBy(angleDeg)).array as Float32Array,
  );
  const front = frameOn(turned, { around: 0, above: 2 }, SHARP.width / SHARP.height, FILL);
  return (angle: number): Camera => ({
    ...front,
    around: -angle,
    position: new Vector3(...front.position).applyMatrix4(turnBy(-angle)).toArray(),
  });
}

type CountedView = BodyFrame & { pixelCounts: Uint32Array };

function bestAngle(views: readonly CountedView[], muscleId: string, label: number) {
  const region = catalogue.muscles.find(({ id }) => id === muscleId)?.region;
  const facing = views.filter(({ side }) => region === 'both' || side === region);
  return greatest(
    facing,
    ({ angleDeg, pixelCounts }) => pixelCounts[label] * (angleDeg % 180 ? 1 : SQUARE_VIEW_FAVOUR),
  )!.angleDeg;
}

/** Saves the pictures of the turning body, and its masks from the same cameras. */
export async function renderTurntable(studio: Studio, figure: Figure) {
  const frame = standingFrame();
  const cameraAt = cameraRound(figure, frame);
  const { muscleIds } = figure;
  const vertexLabels = Uint8Array.from(figure.muscle, (muscle) => muscle + 1);
  await studio.call('dress', settingFor([frame], [], []));
  await studio.call('pose', frame);

  const frames: BodyMasks['frames'] = {};
  const views: CountedView[] = [];
  for (const bodyFrame of catalogue.bodyFrames) {
    const { angleDeg, imageAsset, maskAsset } = bodyFrame;
    const camera = cameraAt(angleDeg);
    const picture = pictureOf(await studio.call('cutOut', camera, SHARP), SHARP);
    await save(bodyFile(imageAsset, 'sharp'), await picture.clone().webp({ quality: 86 }).toBuffer());
    await save(bodyFile(imageAsset, 'small'), await picture.resize(SMALL_WIDTH).webp({ quality: 80 }).toBuffer());

    const labelled = pictureOf(await studio.call('labels', camera, LABELS, vertexLabels), LABELS);
    const labels: Labels = { ...LABELS, data: new Uint8Array(await labelled.extractChannel('red').raw().toBuffer()) };
    const outlines = muscleIds.map((id, i) => [id, outlineOf(labels, i + 1)] as const).filter(([, path]) => path);
    frames[maskAsset] = { runs: runsOf(labels), outlines: Object.fromEntries(outlines) };
    const pixelCounts = new Uint32Array(muscleIds.length + 1);
    labels.data.forEach((label) => pixelCounts[label]++);
    views.push({ ...bodyFrame, pixelCounts });
  }

  const bestAngleDeg = Object.fromEntries(muscleIds.map((id, i) => [id, bestAngle(views, id, i + 1)]));
  await save(MASKS_FILE, JSON.stringify({ ...MASK, muscleIds, bestAngleDeg, frames } satisfies BodyMasks));
}
