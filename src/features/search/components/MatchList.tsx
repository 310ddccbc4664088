import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { ColumnList, FILTERED_DRAW_DISTANCE } from '@/components/ui/column-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/text';

import type { Match } from '../search';
import { MatchRow } from './MatchRow';
import { Suggestions } from './Suggestions';

interface MatchListProps {
  matches: readonly Match[];
  searched: boolean;
  onSuggestion: (text: string) => void;
}

export const MatchList = memo(function MatchList({ matches, searched, onSuggestion }: MatchListProps) {
  const list = useRef<FlashListRef<Match>>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [matches]);

  return (
    <ColumnList
      ref={list}
      data={matches}
      renderItem={(match) => <MatchRow match={match} />}
      drawDistance={FILTERED_DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      // In a browser, any scroll would take the focus out of the field.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={
        searched ? null : (
          <Heading variant="fact" className="px-2 pt-3">
            Good places to start
          </Heading>
        )
      }
      ListEmptyComponent={
        <>
          <EmptyState icon="search-outline" title="Nothing found" message="Try fewer words, or the name of a muscle." />
          <Suggestions onChoose={onSuggestion} />
        </>
      }
    />
  );
});
