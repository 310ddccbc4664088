import { execFileSync } from 'node:child_process';

/** Notes of one pentatonic scale, high enough for a phone's speaker to carry. */
const HERTZ = { C5: 523.25, D5: 587.33, E5: 659.25, G5: 783.99, A5: 880, C6: 1046.5 };

/** A struck bar's partials. The higher ones are quieter and die sooner. */
const PARTIALS = [
  { ratio: 1, gain: 1 },
  { ratio: 2, gain: 0.22 },
  { ratio: 4.07, gain: 0.06 },
];

interface Chime {
  notes: (keyof typeof HERTZ)[];
  gapSec: number;
  ringSec: number;
  gain: number;
}

const CHIMES: Record<string, Chime> = {
  tick: { notes: ['E5'], gapSec: 0, ringSec: 0.3, gain: 0.35 },
  begin: { notes: ['C6'], gapSec: 0, ringSec: 1.2, gain: 0.45 },
  side: { notes: ['A5', 'A5'], gapSec: 0.2, ringSec: 1, gain: 0.42 },
  item: { notes: ['C6', 'G5', 'E5'], gapSec: 0.15, ringSec: 1.2, gain: 0.36 },
  inhale: { notes: ['D5', 'G5'], gapSec: 0.22, ringSec: 1.2, gain: 0.28 },
  exhale: { notes: ['G5', 'D5'], gapSec: 0.22, ringSec: 1.2, gain: 0.28 },
  end: { notes: ['C5', 'E5', 'G5', 'C6'], gapSec: 0.18, ringSec: 2.2, gain: 0.3 },
};

/** The chime as an ffmpeg expression in `t`. Each note swells for a few milliseconds, so that it does not click. */
function waveform({ notes, gapSec, ringSec, gain }: Chime): string {
  const terms = notes.flatMap((note, order) => {
    const age = `max(0,t-${order * gapSec})`;
    return PARTIALS.map((partial) => {
      const envelope = `(1-exp(-180*${age}))*exp(-${(6.5 * Math.sqrt(partial.ratio)) / ringSec}*${age})`;
      return `${gain * partial.gain}*${envelope}*sin(2*PI*${HERTZ[note] * partial.ratio}*${age})`;
    });
  });
  return terms.join('+');
}

for (const [name, chime] of Object.entries(CHIMES)) {
  const file = `src/assets/sounds/${name}.mp3`;
  const durationSec = (chime.notes.length - 1) * chime.gapSec + chime.ringSec;
  const source = `aevalsrc='${waveform(chime)}':s=44100:d=${durationSec}`;
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'lavfi', '-i', source, '-b:a', '48k', '-bitexact', file]);
  console.log(file);
}
