import { languagesOf, type LanguagePair, type StorySummary } from '@story/core';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MS_PER_MINUTE } from '../../device/clock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { art, Art } from '../../ui/Art.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';

export function StoryFacts({
  story,
  pair,
}: {
  story: StorySummary;
  pair: LanguagePair;
}): ReactNode {
  const words = useWords();
  const durationMs = sumBy(languagesOf(pair), (language) => story.durationMs[language] ?? 0);
  const minutes = Math.max(Math.round(durationMs / MS_PER_MINUTE), 1);
  return (
    <Row style={styles.facts}>
      <Fact text={words(`themes.${story.theme}`)}>
        <Art source={art.themes[story.theme]} width={30} />
      </Fact>
      <Fact text={words('story.ages', { band: story.ageBand.replace('-', '–') })}>
        <Icon name="age" color="lampEdge" />
      </Fact>
      <Fact text={words('common.minutes', { count: minutes })}>
        <Icon name="time" color="lampEdge" />
      </Fact>
    </Row>
  );
}

function Fact({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <Row style={styles.fact}>
      {children}
      <Text kind="smallLabel" color="softInk">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', rowGap: SPACE.tiny },
  fact: { gap: SPACE.tiny, flexShrink: 1 },
});
