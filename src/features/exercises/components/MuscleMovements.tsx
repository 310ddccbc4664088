import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ColumnList, FILTERED_DRAW_DISTANCE } from '@/components/ui/column-list';
import { EmptyState } from '@/components/ui/empty-state';
import { LiveRegion } from '@/components/ui/live-region';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Equipment } from '@/data/schema';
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

interface MuscleMovementsProps {
  muscleId: string;
  onMuscleChange: (muscleId: string) => void;
}

/** All that works a muscle: its exercises first, by equipment, and its stretches and poses as further views. */
export function MuscleMovements({ muscleId, onMuscleChange }: MuscleMovementsProps) {
  const { navigate } = useAppNavigation();
  const [view, setView] = useState<keyof typeof ONE_OF>('exercises');
  const [equipment, setEquipment] = useState<Equipment[]>([]);

  function listItems(): WorkingItem[] {
    switch (view) {
      case 'exercises':
        return exercisesFor(muscleId, equipment).map((exercise) => ({
          ...exercise,
          fact: exercise.equipment,
          open: () => navigate('ExerciseDetail', { exerciseId: exercise.id }),
        }));
      case 'stretches':
        return stretchesFor(muscleId).map((stretch) => ({
          ...stretch,
          fact: stretch.position,
          open: () => navigate('StretchDetail', { stretchId: stretch.id }),
        }));
      case 'poses':
        return posesFor(muscleId).map((pose) => ({
          ...pose,
          fact: pose.level,
          open: () => navigate('PoseDetail', { poseId: pose.id }),
        }));
    }
  }
  const items = listItems();
  const itemCountLabel = counted(items.length, ONE_OF[view], view);
  const clearFilter = () => setEquipment([]);

  return (
    <>
      <SegmentedControl
        label="Show"
        options={VIEWS}
        value={view}
        onChange={setView}
        className="mx-4 mb-2 max-w-[480px]"
      />
      <ColumnList
        key={view}
        data={items}
        renderItem={(item) => <WorkingRow item={item} />}
        drawDistance={FILTERED_DRAW_DISTANCE}
        ListHeaderComponent={
          <View className="gap-2 px-2 pt-1">
            <PartPicker muscleId={muscleId} onChange={onMuscleChange} />
            {view === 'exercises' && <EquipmentFilter chosen={equipment} onChange={setEquipment} />}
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
