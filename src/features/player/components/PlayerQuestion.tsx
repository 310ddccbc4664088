import { AlertDialog } from '@/components/ui/alert-dialog';
import { counted } from '@/lib/words';

import { stepTitle } from '../guidance';
import { useRun } from '../hooks/useRun';
import { countdownOf, stageOf } from '../moment';
import { currentStep, finishedItemCount, pendingNotes, questionOf, type Run } from '../run';
import type { SessionStore } from '../session-store';

function placeOf(run: Run) {
  const title = stepTitle(currentStep(run));
  if (stageOf(run) === 'lead-in') return `Paused before ${title}.`;
  return `Paused on ${title}, with ${counted(countdownOf(run).seconds, 'second')} to go.`;
}

/** The dialog for whichever question has stopped the run. */
export function PlayerQuestion({ store, onLeave }: { store: SessionStore; onLeave: () => void }) {
  const run = useRun(store, (current) => (questionOf(current) ? current : undefined));
  if (!run) return null;

  const question = questionOf(run);
  const resume = () => store.send({ type: 'resume' });
  const askToLeave = () => store.send({ type: 'pause', reason: 'leaving' });
  const leave = { label: 'Leave routine', onPress: onLeave };

  if (question === 'safety') {
    const notes = pendingNotes(run);
    const only = notes.length === 1 ? notes[0] : undefined;
    return (
      <AlertDialog
        key={`safety-${run.visit}`}
        open
        icon="warning"
        iconColour="amber"
        title={only ? `Safety note: ${only.name}` : 'Safety notes'}
        message={only?.safetyNote ?? notes.map(({ name, safetyNote }) => `${name}: ${safetyNote}`).join('\n\n')}
        primary={{ label: 'Continue', onPress: () => store.send({ type: 'accept-note' }) }}
        // A continuous flow cannot leave a pose out, and a routine of one item has nothing to skip to.
        secondary={
          run.timeline.continuous || run.timeline.items.length === 1
            ? leave
            : { label: 'Skip', onPress: () => store.send({ type: 'skip-item' }) }
        }
        onDismiss={askToLeave}
      />
    );
  }

  return question === 'leave' ? (
    <AlertDialog
      key="leave"
      open
      title="Leave this routine?"
      message={finishedItemCount(run) > 0 ? `${placeOf(run)} The routine will stay in Recent.` : placeOf(run)}
      primary={{ label: 'Continue', onPress: resume }}
      secondary={leave}
      onDismiss={resume}
    />
  ) : (
    <AlertDialog
      key="resume"
      open
      icon="pause-circle"
      title="Ready to resume?"
      message={placeOf(run)}
      primary={{ label: 'Resume', onPress: resume }}
      secondary={leave}
      onDismiss={askToLeave}
    />
  );
}
