import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { FRAMES_PER_SECOND } from '../motion/performance';
import { CLIP_SIZE } from './look';

const COLOUR = '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1';
const INPUT = `-f rawvideo -pix_fmt yuv420p -s ${CLIP_SIZE.width}x${CLIP_SIZE.height} -r ${FRAMES_PER_SECOND} -i -`;
const H264 = '-c:v libx264 -threads 1 -preset slow -level 4.0';
const TUNING = 'bframes=5:b-adapt=0:psy-rd=0.4:aq-strength=0.5:weightp=0:keyint=600:scenecut=0';

export interface Encoding {
  frameCount: number;
  /** x264's rate factor: lower is finer. */
  crf: number;
  /** Times that a player seeks to, which get key frames. */
  seekSec: readonly number[];
}

/** x264 starves a clip's last frames, since none follow them. More bits there let them meet the sharp first frame. */
const sharpEnding = (count: number) =>
  `zones=${Math.max(count - 12, 0)},${count - 5},b=1.5/${count - 4},${count - 1},b=3`;

/** Encodes yuv420p frames as an MP4. */
export async function encode(frames: AsyncIterable<Buffer>, { frameCount, crf, seekSec }: Encoding) {
  const folder = await mkdtemp(join(tmpdir(), 'sinew-'));
  try {
    const file = join(folder, 'clip.mp4');
    const quality = `-crf ${crf} -x264-params ${TUNING}:${sharpEnding(frameCount)} -force_key_frames ${[...new Set([0, ...seekSec])]}`;
    const options = `-v error ${INPUT} ${H264} ${quality} ${COLOUR} -movflags +faststart`;
    const ffmpeg = promisify(execFile)('ffmpeg', [...options.split(' '), file]);
    const outcomes = await Promise.allSettled([ffmpeg, pipeline(frames, ffmpeg.child.stdin!)]);
    const reasons = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [String(outcome.reason)] : []));
    if (reasons.length) throw new Error(reasons.join('\n'));
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}
