import { storiesByLanguage, totalsOf, type Totals } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../data/useReader.ts';
import { useWords } from '../../i18n/useWords.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Stat, StatRow } from '../../ui/Stat.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { MyWordsRow } from '../words/MyWordsRow.tsx';
import { LanguageChart } from './LanguageChart.tsx';
import { MilestoneGrid } from './MilestoneGrid.tsx';

export function JourneyScreen(): ReactNode {
  const words = useWords();
  const { progress, today } = useReader();
  const totals = totalsOf(progress, today);
  const languages = storiesByLanguage(progress.sessions);

  return (
    <Screen isInTabs>
      <TitleAwning title={words('journey.tab')} />
      <Scroller>
        <OfflineBanner />
        <Stats totals={totals} />
        <Section title={words('journey.languages')}>
          <View style={styles.chart}>
            {languages.length > 0 ? (
              <LanguageChart counts={languages} />
            ) : (
              <Text color="softInk">{words('journey.noLanguages')}</Text>
            )}
          </View>
        </Section>
        <Section title={words('journey.badges')}>
          <MilestoneGrid earned={progress.milestones} totals={totals} />
        </Section>
      </Scroller>
    </Screen>
  );
}

function Stats({ totals }: { totals: Totals }): ReactNode {
  const words = useWords();
  return (
    <View style={styles.stats}>
      <StatRow>
        <Stat icon="flame" text={words('journey.streak', { count: totals.streakDays })} />
        <Stat icon="book" text={words('common.stories', { count: totals.storiesCompleted })} />
        <Stat icon="time" text={words('common.minutes', { count: totals.minutesRead })} />
      </StatRow>
      <MyWordsRow />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: SPACE.large, paddingHorizontal: SPACE.large, paddingTop: SPACE.huge },
  chart: { paddingHorizontal: SPACE.large, paddingTop: SPACE.small },
});
