import { mondaysOf, storiesUnaided, weekFrom, type LocalDay, type Week } from '@story/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/useNow.ts';
import { useProgressOf } from '../../data/useReader.ts';
import { wordDay } from '../../i18n/dates.ts';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { ColumnChart } from '../../ui/ColumnChart.tsx';
import { Field } from '../../ui/Field.tsx';
import { Page } from '../../ui/Page.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Stat, StatRow } from '../../ui/Stat.tsx';
import { Stepper } from '../../ui/Stepper.tsx';
import { Text } from '../../ui/Text.tsx';
import { LanguageChart } from '../journey/LanguageChart.tsx';

export function ProgressScreen({
  route: {
    params: { child },
  },
}: ParentScreenProps<'Progress'>): ReactNode {
  const words = useWords();
  const language = useLanguage();
  const progress = useProgressOf(child.id);
  const { thisMonday, mondays } = mondaysOf(progress, useToday());
  const [monday, setMonday] = useState(thisMonday);
  const { second } = child.languages;

  function nameWeek(day: LocalDay): string {
    if (day === thisMonday) return words('progress.thisWeek');
    return words('progress.weekOf', {
      date: wordDay(day, language, { day: 'numeric', month: 'short' }),
    });
  }

  return (
    <Page title={child.name}>
      <Stepper
        name={words('progress.week')}
        values={mondays}
        value={monday}
        describe={nameWeek}
        onChange={setMonday}
      />
      <WeekReport week={weekFrom(monday, progress)} />
      {second && (
        <Field label={words('progress.unaided', { language: LANGUAGE_NAMES[second] })}>
          <Text>
            {words('common.stories', { count: storiesUnaided(second, progress.sessions) })}
          </Text>
        </Field>
      )}
    </Page>
  );
}

function WeekReport({ week }: { week: Week }): ReactNode {
  const words = useWords();
  const language = useLanguage();
  const columns = week.days.map(({ day, minutes }) => ({
    name: wordDay(day, language, { weekday: 'long' }),
    initial: wordDay(day, language, { weekday: 'narrow' }),
    value: minutes,
  }));
  return (
    <>
      <StatRow>
        <Stat icon="time" text={words('common.minutes', { count: week.minutes })} />
        <Stat icon="book" text={words('common.stories', { count: week.stories })} />
      </StatRow>
      <Field label={words('progress.minutesByDay')}>
        <ColumnChart columns={columns} />
      </Field>
      {week.questionsAsked > 0 && (
        <Field label={words('progress.quizzes')}>
          <Text>
            {words('quiz.score', { score: week.questionsRight, total: week.questionsAsked })}
          </Text>
          <ProgressBar share={week.questionsRight / week.questionsAsked} fill="right" />
        </Field>
      )}
      {week.languages.length > 0 && (
        <Field label={words('story.languages')}>
          <LanguageChart counts={week.languages} />
        </Field>
      )}
    </>
  );
}
