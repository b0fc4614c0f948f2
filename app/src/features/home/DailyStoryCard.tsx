import type { StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChild } from '../../data/contexts.ts';
import { useNow } from '../../data/useNow.ts';
import { MS_PER_MINUTE } from '../../device/clock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { CutOut } from '../../ui/CutOut.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Picture, PICTURE_ASPECT_RATIO } from '../../ui/Picture.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, READABLE_WIDTH, SPACE } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { storyTitle } from '../story/storyTitle.ts';

export function DailyStoryCard({
  story,
  closesAt,
}: {
  story: StorySummary;
  closesAt: string;
}): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const { isFlat } = useScreenShape();
  const title = storyTitle(story, useChild().languages);
  const minutesLeft = Math.round((Date.parse(closesAt) - useNow().getTime()) / MS_PER_MINUTE);
  return (
    <Section title={words('home.dailyStory')}>
      <CutOut
        tone="lamp"
        radius={RADIUS.large}
        style={styles.card}
        faceStyle={isFlat ? styles.flatFace : styles.face}
        onPress={() => navigation.navigate('StoryDetail', { story })}
      >
        <Picture path={story.cover} style={[styles.cover, { width: isFlat ? '30%' : '100%' }]} />
        <View style={styles.texts}>
          <Text kind="title" color="onLamp" language={title.language}>
            {title.text}
          </Text>
          <Row style={styles.countdown}>
            <Icon name="time" color="onLamp" size={18} />
            <Text kind="smallLabel" color="onLamp">
              {words('home.timeLeft', {
                hours: Math.floor(minutesLeft / 60),
                minutes: minutesLeft % 60,
              })}
            </Text>
          </Row>
        </View>
      </CutOut>
    </Section>
  );
}

const FRAME = 6;

const styles = StyleSheet.create({
  card: { maxWidth: READABLE_WIDTH, marginHorizontal: SPACE.large, marginTop: SPACE.small },
  face: { flexDirection: 'column', alignItems: 'stretch', padding: FRAME },
  flatFace: { justifyContent: 'flex-start', padding: FRAME },
  cover: { aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: RADIUS.large - FRAME },
  texts: {
    flexShrink: 1,
    paddingHorizontal: SPACE.medium,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.tiny,
  },
  countdown: { gap: SPACE.tiny },
});
