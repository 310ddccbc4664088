import { useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';

import { ColumnList, FILTERED_DRAW_DISTANCE } from '@/components/ui/column-list';
import { EmptyState } from '@/components/ui/empty-state';
import { LiveRegion } from '@/components/ui/live-region';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Equipment } from '@/data/schema';
import { toggleItem } from '@/lib/arrays';
import { useAppNavigation } from '@/lib/routes';
import { counted } from '@/lib/words';

import { exercisesFor, posesFor, stretchesFor } from '../for-muscle';
import { EquipmentFilter } from './EquipmentFilter';
import { PartPicker } from './PartPicker';
import { WorkingRow, type WorkingItem } from './WorkingRow';

const VIEWS = [
  { value: 'exercises', label: 'Exercises' },
  { value: 'stretches', label: 'Stretches' },
  { value: 'poses', label: 'Poses' },
] as const;

const ONE_OF = { exercises: 'exercise', stretches: 'stretch', poses: 'pose' } as const;

type MovementView = keyof typeof ONE_OF;

function listItems(view: MovementView, muscleId: string, equipment: readonly Equipment[]): WorkingItem[] {
  switch (view) {
    case 'exercises':
      return exercisesFor(muscleId, equipment).map((exercise) => ({ ...exercise, fact: exercise.equipment }));
    case 'stretches':
      return stretchesFor(muscleId).map((stretch) => ({ ...stretch, fact: stretch.position }));
    case 'poses':
      return posesFor(muscleId).map((pose) => ({ ...pose, fact: pose.level }));
  }
}

interface MuscleMovementsProps {
  muscleId: string;
  onMuscleChange: (muscleId: string) => void;
}

/** All that works a muscle: its exercises first, by equipment, and its stretches and poses as further views. */
export function MuscleMovements({ muscleId, onMuscleChange }: MuscleMovementsProps) {
  const { navigate } = useAppNavigation();
  const [view, setView] = useState<MovementView>('exercises');
  const [equipment, setEquipment] = useState<Equipment[]>([]);

  const openMovement = useCallback(
    (id: string) => {
      if (view === 'exercises') navigate('ExerciseDetail', { exerciseId: id });
      else if (view === 'stretches') navigate('StretchDetail', { stretchId: id });
      else navigate('PoseDetail', { poseId: id });
    },
    [navigate, view],
  );

  const toggleEquipment = useCallback((kind: Equipment) => setEquipment((kinds) => toggleItem(kinds, kind)), []);

  const items = listItems(view, muscleId, equipment);
  const itemCountLabel = counted(items.length, ONE_OF[view], view);
  const clearFilter = () => setEquipment([]);

  return (
    <>
      <SegmentedControl
        label="Show"
        options={VIEWS}
        value={view}
        onChange={setView}
        className="mx-4 mb-2 max-w-controls"
      />
      <ColumnList
        key={view}
        data={items}
        renderItem={(item) => <WorkingRow {...item} onOpen={openMovement} />}
        drawDistance={FILTERED_DRAW_DISTANCE}
        ListHeaderComponent={
          <View className="gap-2 px-2 pt-1">
            <PartPicker muscleId={muscleId} onChange={onMuscleChange} />
            {view === 'exercises' && <EquipmentFilter chosen={equipment} onToggle={toggleEquipment} />}
            <View className="-mt-1.5 min-h-11 flex-row items-center justify-between">
              <LiveRegion message={itemCountLabel}>
                <Text variant="fact">{itemCountLabel}</Text>
              </LiveRegion>
              {view === 'exercises' && equipment.length > 0 && items.length > 0 && (
                <Pressable
                  role="button"
                  onPress={clearFilter}
                  className="min-h-11 justify-center pl-4 active:opacity-70"
                >
                  <Text variant="label" className="text-lime">
                    Clear filter
                  </Text>
                </Pressable>
              )}
            </View>
          </View>
        }
        ListEmptyComponent={
          view === 'exercises' ? (
            <EmptyState
              icon="barbell-outline"
              title="No exercises for this equipment"
              action={{ label: 'Clear filter', onPress: clearFilter }}
            />
          ) : (
            <EmptyState
              icon="body-outline"
              title={`No ${view} for this muscle`}
              action={{ label: 'See its exercises', onPress: () => setView('exercises') }}
            />
          )
        }
      />
    </>
  );
}
