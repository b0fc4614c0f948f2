import { buildSearchIndex, findStories, type LibraryFilter } from '@story/core';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStories } from '../../data/useReader.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Awning } from '../../ui/Awning.tsx';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { GRID_GAP, useGrid } from '../../ui/useGrid.ts';
import { Book, NARROWEST_BOOK } from '../story/Book.tsx';
import { Filters } from './Filters.tsx';
import { SearchBox } from './SearchBox.tsx';

const EVERYTHING: LibraryFilter = { search: '', theme: null, language: null };

export function LibraryScreen(): ReactNode {
  const words = useWords();
  const stories = useStories();
  const [filter, setFilter] = useState(EVERYTHING);
  const index = useMemo(() => buildSearchIndex(stories), [stories]);
  const found = findStories(index, filter);
  const { columns, cellWidth } = useGrid(NARROWEST_BOOK);

  return (
    <Screen isInTabs>
      <Awning>
        <SearchBox value={filter.search} onChange={(search) => setFilter({ ...filter, search })} />
      </Awning>
      <FlatList
        // A FlatList cannot change its number of columns, so turning the phone makes a new one.
        key={columns}
        numColumns={columns}
        data={found}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <Book story={item} width={cellWidth} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner />
            <Filters filter={filter} onChange={setFilter} />
            <Text kind="smallLabel" color="softInk" aria-live="polite" style={styles.count}>
              {words('common.stories', { count: found.length })}
            </Text>
          </>
        }
        ListEmptyComponent={<NothingFound onShowAll={() => setFilter(EVERYTHING)} />}
      />
    </Screen>
  );
}

function NothingFound({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const words = useWords();
  return (
    <Notice
      illustration="empty"
      title={words('library.emptyTitle')}
      advice={words('library.emptyAdvice')}
    >
      <Button tone="lamp" icon="library" label={words('library.showAll')} onPress={onShowAll} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  cell: { marginLeft: GRID_GAP, marginBottom: GRID_GAP },
  count: { marginHorizontal: GRID_GAP, marginVertical: SPACE.small },
});
