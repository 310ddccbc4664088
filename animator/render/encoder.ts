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
const H264 = '-c:v libx264 -threads 1 -preset faster -crf 27 -level 4.0';

/** Encodes yuv420p frames as an MP4 with a key frame at the start and at each of `seekSec`. */
export async function encode(frames: AsyncIterable<Buffer>, seekSec: readonly number[]) {
  const folder = await mkdtemp(join(tmpdir(), 'sinew-'));
  try {
    const file = join(folder, 'clip.mp4');
    const options = `-v error ${INPUT} ${H264} ${COLOUR} -force_key_frames ${[0, ...seekSec]} -movflags +faststart`;
    const ffmpeg = promisify(execFile)('ffmpeg', [...options.split(' '), file]);
    const outcomes = await Promise.allSettled([ffmpeg, pipeline(frames, ffmpeg.child.stdin!)]);
    const reasons = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [String(outcome.reason)] : []));
    if (reasons.length) throw new Error(reasons.join('\n'));
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}
