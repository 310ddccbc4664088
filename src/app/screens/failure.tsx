import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function FailureScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen title="Sinew" scroll>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your favourites, times and settings are safe."
        action={{ label: 'Back to the start', onPress: onRetry }}
      />
    </Screen>
  );
}
