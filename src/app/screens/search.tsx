import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { ColumnList } from '@/components/ui/column-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MatchRow } from '@/features/search/components/MatchRow';
import { SearchField } from '@/features/search/components/SearchField';
import { Suggestions } from '@/features/search/components/Suggestions';
import { useMatches } from '@/features/search/hooks/useMatches';
import type { Match } from '@/features/search/search';
import type { ScreenProps } from '@/lib/routes';
import { counted } from '@/lib/words';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const matches = useMatches(query);
  const list = useRef<FlashListRef<Match>>(null);

  function search(typed: string) {
    setText(typed);
    list.current?.scrollToTop();
  }

  return (
    <Screen
      title="Search"
      onBack={navigation.goBack}
      actions={
        <Text variant="fact" aria-live="polite">
          {query === '' ? null : counted(matches.length, 'result')}
        </Text>
      }
    >
      <View className="max-w-[680px] flex-row px-4 pb-2">
        <SearchField value={text} onChange={search} />
      </View>
      <ColumnList
        ref={list}
        data={matches}
        renderItem={(match) => <MatchRow match={match} />}
        keyboardShouldPersistTaps="handled"
        // In a browser, any scroll would take the focus out of the field.
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        automaticallyAdjustKeyboardInsets
        ListEmptyComponent={
          <>
            {query !== '' && (
              <EmptyState
                icon="search-outline"
                title="Nothing found"
                message="Try fewer words, or the name of a muscle."
              />
            )}
            <Suggestions onChoose={search} />
          </>
        }
      />
    </Screen>
  );
}
