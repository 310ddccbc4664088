import { Screen } from '@/components/ui/screen';
import { LicenceList } from '@/features/settings/components/LicenceList';
import type { ScreenProps } from '@/lib/routes';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  return (
    <Screen title="Licences" onBack={navigation.goBack} scroll className="pt-2">
      <LicenceList />
    </Screen>
  );
}
