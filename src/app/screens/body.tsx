import { useCallback } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { BodyStage } from '@/features/body/components/BodyStage';
import { MuscleList } from '@/features/body/components/MuscleList';
import { bestFrameFor, frames, SIDE_DEG } from '@/features/body/frames';
import { useMuscleChoice } from '@/features/body/hooks/useMuscleChoice';
import { useTurntable } from '@/features/body/hooks/useTurntable';
import type { ScreenProps } from '@/lib/routes';

const SIDES = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

export function BodyScreen({ navigation }: ScreenProps<'Home'>) {
  const turntable = useTurntable();
  const { muscleId, choose, cancelOpening } = useMuscleChoice();
  const { turnTo } = turntable;
  const chooseFromList = useCallback((id: string) => choose(id, turnTo(bestFrameFor(id).angleDeg)), [choose, turnTo]);

  return (
    <Screen
      title="Body"
      className="flex-row"
      actions={
        <>
          <SegmentedControl
            label="Side of the body"
            options={SIDES}
            value={frames[turntable.restFrame].side}
            onChange={(side) => turntable.turnTo(SIDE_DEG[side])}
            className="w-[132px]"
          />
          <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
        </>
      }
    >
      <BodyStage turntable={turntable} muscleId={muscleId} onTapMuscle={choose} onDragStart={cancelOpening} />
      <MuscleList muscleId={muscleId} onChoose={chooseFromList} />
    </Screen>
  );
}
