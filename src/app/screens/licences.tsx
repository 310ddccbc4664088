import { Screen } from '@/components/ui/screen';

export function LicencesScreen() {
  return <Screen title="Licences" />;
}
