import { buildSearchIndex, findStories } from '@story/core';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useIsPremium } from '../../data/useAccess.ts';
import { useCatalog } from '../../data/useReader.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Thumbnail } from '../../ui/Picture.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { SearchBox } from '../library/SearchBox.tsx';
import { SubscriptionScreen } from '../paywall/SubscriptionScreen.tsx';
import { storyTitle } from '../story/storyTitle.ts';

export function StoryToRecordScreen({ navigation }: ParentScreenProps<'StoryToRecord'>): ReactNode {
  const words = useWords();
  const primary = useLanguage();
  const stories = useCatalog();
  const index = useMemo(() => buildSearchIndex(stories), [stories]);
  const [search, setSearch] = useState('');

  if (!useIsPremium()) return <SubscriptionScreen />;
  return (
    <Screen>
      <TitleAwning title={words('recorder.whichStory')} onBack={() => navigation.goBack()} />
      <FlatList
        data={findStories(index, { search, theme: null, language: null })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<SearchBox value={search} onChange={setSearch} />}
        ListEmptyComponent={<Text centered>{words('library.emptyTitle')}</Text>}
        renderItem={({ item: story }) => (
          <ListRow
            picture={<Thumbnail path={story.cover} />}
            title={storyTitle(story, { primary, second: null }).text}
            onPress={() => navigation.navigate('NewRecording', { story })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.medium, padding: SPACE.large, paddingTop: SPACE.wide },
});
