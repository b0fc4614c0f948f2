import {
  milestonesToCelebrate,
  bestStories,
  starsFor,
  type Milestone,
  type StorySummary,
} from '@story/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOpen, useIsWithinReach } from '../../data/useAccess.ts';
import { useIsWindingDown } from '../../data/useBedtime.ts';
import { useReader, useStories } from '../../data/useReader.ts';
import { useWords } from '../../i18n/useWords.ts';
import { goToStory, useChildNavigation, type ChildScreenProps } from '../../navigation/routes.ts';
import { art, Art } from '../../ui/Art.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column, Row, Screen, Scroller } from '../../ui/Screen.tsx';
import { Starfield } from '../../ui/Starfield.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { Confetti, PopIn, SHORT_SCREEN_SCALE, Stars } from './Fanfare.tsx';

const CHEERS = { 1: 'cheer-finished', 2: 'cheer-good', 3: 'cheer-perfect' } as const;
const BADGE_SIZE = 120;
const BADGES_DELAY_MS = 1100;

export function CelebrationScreen({ route }: ChildScreenProps<'Celebration'>): ReactNode {
  const { story, attempt } = route.params;
  const words = useWords();
  const phrase = usePhrases();
  const { progress } = useReader();
  const [milestones] = useState(() => milestonesToCelebrate(progress, attempt));
  const { isFlat } = useScreenShape();
  const stars = starsFor(attempt);
  const isQuiet = useIsWindingDown();
  const cheer = phrase(isQuiet ? 'cheer-bedtime' : CHEERS[stars]);
  const badgeNames = isQuiet ? [] : milestones.map(({ id }) => phrase(`milestone-${id}`));
  useOpeningSpeech([cheer, badgeNames.length > 0 ? phrase('new-badge') : undefined, ...badgeNames]);

  return (
    <Screen ground="sky">
      <Starfield />
      {!isQuiet && <Confetti />}
      <Scroller>
        <Column style={[styles.stage, isFlat && styles.flatStage]}>
          <View style={[styles.cheer, isFlat && styles.half]}>
            <Stars count={stars} />
            <Text role="heading" kind="title" color="onSky" centered>
              {cheer.text}
            </Text>
            <Text kind="label" color="lamp" centered>
              {words('quiz.score', { score: attempt.score, total: attempt.total })}
            </Text>
          </View>
          {milestones.length > 0 && <NewBadges milestones={milestones} />}
        </Column>
      </Scroller>
      <WaysOn finished={story} offersNext={!isQuiet} />
    </Screen>
  );
}

function NewBadges({ milestones }: { milestones: Milestone[] }): ReactNode {
  const words = useWords();
  const phrase = usePhrases();
  const { skyCard } = useColors();
  const { isShort, isFlat } = useScreenShape();
  return (
    <PopIn
      delayMs={BADGES_DELAY_MS}
      style={[styles.badgePanel, isFlat && styles.half, { backgroundColor: skyCard }]}
    >
      <Text kind="smallLabel" color="onSky" centered>
        {words('quiz.newBadges', { count: milestones.length })}
      </Text>
      <Row style={styles.badges}>
        {milestones.map(({ id }) => (
          <View key={id} style={styles.badge}>
            <Art source={art.badges[id]} width={BADGE_SIZE * (isShort ? SHORT_SCREEN_SCALE : 1)} />
            <Text kind={isShort ? 'smallLabel' : 'label'} color="lamp" centered>
              {phrase(`milestone-${id}`).text}
            </Text>
          </View>
        ))}
      </Row>
    </PopIn>
  );
}

function WaysOn({
  finished,
  offersNext,
}: {
  finished: StorySummary;
  offersNext: boolean;
}): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const others = useStories()
    .filter(useIsOpen())
    .filter(useIsWithinReach())
    .filter((story) => story.id !== finished.id);
  const [next] = bestStories(offersNext ? others : [], useReader(), 1);

  return (
    <Column style={styles.waysOn}>
      <Button
        tone={next ? 'sky' : 'lamp'}
        icon="home"
        label={words('home.tab')}
        style={styles.way}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      {next && (
        <Button
          tone="lamp"
          icon="next"
          label={words('quiz.nextStory')}
          style={styles.way}
          onPress={() => goToStory(navigation, next)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: SPACE.small },
  flatStage: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  cheer: { gap: SPACE.small },
  badgePanel: {
    marginTop: SPACE.small,
    padding: SPACE.medium,
    gap: SPACE.small,
    borderRadius: RADIUS.large,
  },
  badges: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'center' },
  badge: { flexGrow: 1, flexBasis: 100, alignItems: 'center' },
  waysOn: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACE.small,
    paddingTop: SPACE.small,
  },
  way: { flexGrow: 1 },
});
