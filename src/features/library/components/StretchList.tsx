import { ColumnList } from '@/components/ui/column-list';
import { ListRow } from '@/components/ui/list-row';
import { content } from '@/db/content';
import { mediaFor } from '@/db/media';
import { useAppNavigation } from '@/lib/routes';
import { compareNames } from '@/lib/words';

const SORTED_STRETCHES = [...content.stretches.all].sort((a, b) => compareNames(a.name, b.name));

export function StretchList() {
  const navigation = useAppNavigation();
  return (
    <ColumnList
      data={SORTED_STRETCHES}
      renderItem={(stretch) => (
        <ListRow
          title={stretch.name}
          thumbnail={mediaFor(stretch.videoAsset).thumbnail}
          facts={stretch.muscleIds.map((id) => content.muscles.get(id).name).join(' · ')}
          onPress={() => navigation.navigate('StretchDetail', { stretchId: stretch.id })}
          className="grow"
        />
      )}
    />
  );
}
