import { currentStep, type Step } from '@story/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../i18n/useWords.ts';
import { QuietButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, READABLE_WIDTH, SMALLEST_TARGET, SPACE, useColors } from '../../ui/theme.ts';
import type { Reading } from './reading/reading.ts';
import type { Aside } from './useAside.ts';
import { useSpokenWord } from './useSpokenWord.ts';
import { WordedText } from './WordedText.tsx';

interface StoryLineProps {
  step: Step;
  reading: Reading;
  aside: Aside;
}

/** A line, lit while it is heard. Once the voice rests, it and each of its words can be tapped. */
export function StoryLine({ step, reading, aside }: StoryLineProps): ReactNode {
  const { line, language, keptBack = [] } = step;
  const { playback, mode, pair, child } = reading;
  const words = useWords();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [translatedStep, setTranslatedStep] = useState<Step>();
  const showsTranslation = translatedStep === step;
  const isResting = useStore(playback.queue, (queue) => queue.status !== 'playing');
  const playId = useStore(playback.queue, (queue) =>
    mode !== 'read' && currentStep(queue) === step ? queue.playId : null,
  );
  const isSpoken = playId !== null;
  const spokenWord = useSpokenWord(playback, line, playId);

  return (
    <>
      <Row
        testID={isSpoken ? 'spoken-line' : 'line'}
        style={[styles.line, isSpoken && { backgroundColor: colors.glow }]}
      >
        <View style={styles.texts}>
          <WordedText
            line={line}
            language={language}
            kind={Math.min(width, height) >= READABLE_WIDTH ? 'largeStory' : 'story'}
            color={language === pair.primary ? 'ink' : 'secondInk'}
            lit={isResting ? aside.lit : spokenWord}
            onWordPress={isResting ? (word) => aside.say(line, word) : undefined}
          />
          {child.showsLatinSpelling && line.latin !== undefined && (
            <Text aria-hidden kind="caption" color="softInk">
              {line.latin}
            </Text>
          )}
        </View>
        <View style={styles.margin}>
          {isResting && (
            <QuietButton
              icon="speaker"
              label={words('player.hearLine')}
              onPress={() => aside.say(line)}
            />
          )}
          {keptBack.length > 0 && !showsTranslation && (
            <QuietButton
              icon="languages"
              label={words('player.showTranslation')}
              onPress={() => setTranslatedStep(step)}
            />
          )}
        </View>
      </Row>
      {showsTranslation &&
        keptBack.map((kept, index) => (
          <StoryLine key={index} step={kept} reading={reading} aside={aside} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  // Always there, so that no word moves on pausing. Its buttons reach into the page's padding.
  margin: { width: SMALLEST_TARGET, marginHorizontal: -SPACE.small },
  line: {
    gap: 0,
    minHeight: SMALLEST_TARGET,
    paddingLeft: SPACE.small,
    borderRadius: RADIUS.medium,
  },
  texts: { flex: 1, paddingVertical: SPACE.tiny },
});
