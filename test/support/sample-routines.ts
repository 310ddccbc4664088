import { buildTimeline } from '@/features/routines/timeline';

const clip = (video, durationSec) => ({ video, poster: `${video} poster`, durationSec });

const held = (id, entrySec, exitSec) => ({
  kind: 'hold',
  entry: clip(`${id} entry`, entrySec),
  hold: clip(`${id} hold`, 4),
  exit: exitSec && clip(`${id} exit`, exitSec),
});

const MEDIA = {
  tilt: held('tilt', 3),
  rolls: { kind: 'loop', loop: clip('rolls', 4) },
  fold: held('fold', 5),
  lunge: held('lunge', 4),
  headstand: held('headstand', 12, 8),
  splits: held('splits', 9, 6),
  belly: { kind: 'loop', loop: clip('belly', 12) },
  salute: {
    kind: 'flow',
    flow: clip('salute', 18.5),
    cues: [
      { atSec: 0, poseId: 'fold', side: null, breath: 'exhale' },
      { atSec: 4.2, poseId: 'lunge', side: 'left', breath: 'inhale' },
      { atSec: 9.7, poseId: 'fold', side: null, breath: 'exhale' },
      { atSec: 13.4, poseId: 'lunge', side: 'right', breath: 'inhale' },
    ],
  },
};

const MOVEMENTS = {
  tilt: { refType: 'stretch', name: 'Tilt', sided: true, muscleIds: ['neck'], secondaryMuscleIds: ['traps'] },
  rolls: { refType: 'stretch', name: 'Rolls', muscleIds: ['traps'] },
  fold: { refType: 'pose', name: 'Fold' },
  lunge: { refType: 'pose', name: 'Lunge', sided: true, sideNote: 'Your {side} leg is in front' },
  headstand: {
    refType: 'pose',
    name: 'Headstand',
    safetyNote: 'Mind your neck.',
    steps: ['Kneel.', 'Walk in.', 'Straighten.'],
    stepsOut: ['Tuck.', 'Rest.'],
  },
  splits: { refType: 'pose', name: 'Splits', sided: true, safetyNote: 'Mind your hamstrings.' },
  belly: {
    refType: 'breathing',
    name: 'Belly',
    phases: [
      { kind: 'inhale', label: 'Breathe in', seconds: 4 },
      { kind: 'hold', label: 'Hold', seconds: 2 },
      { kind: 'exhale', label: 'Breathe out', seconds: 6 },
    ],
  },
};

const PLAIN = {
  sided: false,
  safetyNote: null,
  muscleIds: [],
  secondaryMuscleIds: [],
  steps: ['Stand.', 'Reach.'],
  tips: ['Go gently.', 'Breathe.'],
  easierOption: 'Bend your knees.',
};

/** A small library whose times the tests can rely on, whatever the catalogue and the animator do. */
const library = {
  movementFor: ({ refId }) => ({ ...PLAIN, ...MOVEMENTS[refId], id: refId, videoAsset: refId }),
  mediaFor: (videoAsset) => MEDIA[videoAsset],
};

export const SAMPLE_IDS = Object.keys(MOVEMENTS);
export const SAMPLE_CUES = MEDIA.salute.cues;

/** Each item is `[id, seconds, side?]`. */
export const sampleRoutine = (items) => ({
  id: 'sample',
  continuousVideoAsset: null,
  items: items.map(([refId, seconds, side]) => ({ refType: MOVEMENTS[refId].refType, refId, seconds, side })),
});

export const sampleTimeline = (items, { customTimes = [], sideChangeSec = 0, video = null } = {}) =>
  buildTimeline({ ...sampleRoutine(items), continuousVideoAsset: video }, library, { customTimes, sideChangeSec });

export const sampleFlow = (choices) => sampleTimeline([['fold', 4]], { ...choices, video: 'salute' });
