import { useState } from 'react';

import { LiveRegion } from '@/components/ui/live-region';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MatchList } from '@/features/search/components/MatchList';
import { SearchField } from '@/features/search/components/SearchField';
import { useMatches } from '@/features/search/hooks/useMatches';
import type { ScreenProps } from '@/lib/routes';
import { counted } from '@/lib/words';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const query = text.trim();
  const matches = useMatches(query);
  const searched = query !== '';
  const resultCountLabel = searched ? counted(matches.length, 'result') : undefined;

  return (
    <Screen
      title="Search"
      onBack={navigation.goBack}
      actions={
        <LiveRegion message={resultCountLabel}>
          <Text variant="fact">{resultCountLabel}</Text>
        </LiveRegion>
      }
    >
      <SearchField value={text} onChange={setText} />
      <MatchList matches={matches} searched={searched} onSuggestion={setText} />
    </Screen>
  );
}
