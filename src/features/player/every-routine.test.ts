import { renderHook } from '@testing-library/react-native';

import { content } from '@/db/content';
import { useRoutineTotalSec, useTimeline } from '@/features/routines/hooks/useTimeline';

import { getCurrentTip } from './guidance';
import { stageOf } from './moment';
import { pictureOf } from './picture';
import { finishedItemCount, questionOf } from './run';
import { reduceSession, startSession } from './session';

test.each(content.routines.all)('$title plays to Done in the time that its card shows', (routine) => {
  const [timeline, cardSec] = renderHook(() => [useTimeline(routine), useRoutineTotalSec(routine)]).result.current;
  const heldSteps = new Set();
  let session = startSession(timeline, 0);
  let seconds = 0;

  while (!session.run.done) {
    if (!pictureOf(session).clip || !getCurrentTip(session.run)) throw new Error(`Nothing to show at ${seconds} s`);
    if (stageOf(session.run) === 'work') heldSteps.add(session.run.stepIndex);
    if (questionOf(session.run)) session = reduceSession(session, { type: 'accept-note' }, seconds * 1000);
    session = reduceSession(session, { type: 'tick' }, ++seconds * 1000);
  }

  expect(timeline.continuous).toBe(routine.continuous);
  expect(seconds).toBe(Math.ceil(cardSec));
  expect(session.run.activeMs / 1000).toBe(cardSec);
  expect(finishedItemCount(session.run)).toBe(routine.items.length);
  expect(heldSteps.size).toBe(timeline.steps.length);
});
