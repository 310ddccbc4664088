import { Fragment } from 'react';
import { View } from 'react-native';

import { NumberedSteps } from '@/components/ui/numbered-steps';
import { Section } from '@/components/ui/section';
import { WarningBox } from '@/components/ui/warning-box';
import type { Routine } from '@/data/schema';
import { useAppNavigation } from '@/lib/routes';

import { adjustTime } from '../adjust-time';
import type { Movement } from '../movement';
import type { Timeline } from '../timeline';
import { BreathPace } from './BreathPace';
import { RoutineItemRow } from './RoutineItemRow';

const ITEM_HEADINGS = { stretch: 'Stretches', yogaFlow: 'Poses', breathing: 'Exercise' } as const;

/** A routine's items and their times. Breathing has no page of its own, so its steps are given here. */
export function RoutinePlan({ routine, timeline }: { routine: Routine; timeline: Timeline }) {
  const navigation = useAppNavigation();

  function openerOf({ refType, id }: Movement) {
    if (refType === 'stretch') return () => navigation.push('StretchDetail', { stretchId: id });
    if (refType === 'pose') return () => navigation.push('PoseDetail', { poseId: id });
  }

  return (
    <>
      <Section title={ITEM_HEADINGS[routine.kind]} className="gap-1">
        <View role="list">
          {timeline.items.map((item) => (
            <RoutineItemRow
              key={item.index}
              item={item}
              onOpen={openerOf(item.movement)}
              onAdjust={timeline.continuous ? undefined : (changeSec) => adjustTime(routine, item, changeSec)}
            />
          ))}
        </View>
      </Section>
      {timeline.items.map(
        ({ index, movement: { name, phases, steps, safetyNote } }) =>
          phases && (
            <Fragment key={index}>
              {safetyNote && <WarningBox>{safetyNote}</WarningBox>}
              <Section title={routine.kind === 'breathing' ? 'Steps' : name}>
                <NumberedSteps steps={steps} />
              </Section>
              <Section title="One round">
                <BreathPace phases={phases} />
              </Section>
            </Fragment>
          ),
      )}
    </>
  );
}
