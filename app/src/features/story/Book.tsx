import type { StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChild } from '../../data/contexts.ts';
import { useIsOpen } from '../../data/useAccess.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { Picture, PICTURE_ASPECT_RATIO } from '../../ui/Picture.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { storyTitle } from './storyTitle.ts';

interface BookProps {
  story: StorySummary;
  width: number;
  bookmark?: number | null;
}

/** Any narrower, and long Tamil words in a title break in the middle. */
export const NARROWEST_BOOK = 150;

/** A story's cover and title. A tap opens Story Detail. */
export function Book({ story, width, bookmark = null }: BookProps): ReactNode {
  const words = useWords();
  const colors = useColors();
  const navigation = useChildNavigation();
  const title = storyTitle(story, useChild().languages);
  const isLocked = !useIsOpen()(story);
  return (
    <Touchable
      accessibilityLanguage={title.language}
      accessibilityHint={isLocked ? words('story.locked') : undefined}
      style={[styles.book, { width }]}
      onPress={() => navigation.navigate('StoryDetail', { story })}
    >
      <View style={[styles.pages, { backgroundColor: colors.card, borderColor: colors.edge }]}>
        <View style={[styles.cover, { backgroundColor: colors.skyCard }]}>
          <Picture path={story.cover} style={StyleSheet.absoluteFill} />
          <View style={[styles.spine, { backgroundColor: colors.skyEdge }]} />
        </View>
        {isLocked && <CornerMark icon="lock" tone="sky" />}
      </View>
      {bookmark !== null && <ProgressBar share={(bookmark + 1) / story.pageCount} />}
      <Text kind="smallLabel">{title.text}</Text>
    </Touchable>
  );
}

const corners = {
  borderRadius: RADIUS.medium,
  borderTopLeftRadius: RADIUS.small,
  borderBottomLeftRadius: RADIUS.small,
};

const styles = StyleSheet.create({
  book: { gap: SPACE.tiny },
  pages: {
    ...corners,
    paddingRight: 3,
    paddingBottom: 3,
    borderRightWidth: 2,
    borderBottomWidth: 3,
  },
  cover: { ...corners, aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
  spine: { width: '4%', height: '100%', opacity: 0.3 },
});
