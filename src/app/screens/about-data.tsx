import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { DataSummary } from '@/features/settings/components/DataSummary';
import type { ScreenProps } from '@/lib/routes';

export function AboutDataScreen({ navigation }: ScreenProps<'AboutData'>) {
  return (
    <Screen title="About data" onBack={navigation.goBack} scroll className="pt-2">
      <DataSummary />
      <ListRow
        icon="document-text-outline"
        title="Licences"
        subtitle="Fonts and libraries"
        className="border-t"
        onPress={() => navigation.navigate('Licences')}
      />
    </Screen>
  );
}
