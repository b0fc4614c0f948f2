import type { Language, LanguagePair, Question } from '@story/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, RoundButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import type { Speech, Voice } from '../../voice/useVoice.ts';

interface PromptProps {
  question: Question;
  pair: LanguagePair;
  voice: Voice;
}

/** A question in writing, with a button to hear it in each language. */
export function Prompt({ question, pair: { primary, second }, voice }: PromptProps): ReactNode {
  const words = useWords();
  const { isShort } = useScreenShape();
  const [isTranslated, setIsTranslated] = useState(false);

  function repeatIn(language: Language): void {
    if (language === second) setIsTranslated(true);
    voice.say(readingOf(question, language));
  }

  return (
    <>
      <Text role="heading" kind={isShort ? 'label' : 'title'} language={primary} centered>
        {question.prompt[primary]?.text ?? ''}
      </Text>
      {second && isTranslated && (
        <Text kind="label" color="secondInk" language={second} centered>
          {question.prompt[second]?.text ?? ''}
        </Text>
      )}
      <Row style={styles.listen}>
        <RoundButton
          icon="speaker"
          size={56}
          label={words('quiz.hearQuestion')}
          onPress={() => repeatIn(primary)}
        />
        {second && (
          <Button
            icon="languages"
            radius={RADIUS.round}
            label={LANGUAGE_NAMES[second]}
            accessibilityLanguage={second}
            onPress={() => repeatIn(second)}
          />
        )}
      </Row>
    </>
  );
}

/** Pictures are named after the question, so that a child learns their words too. */
export function readingOf(question: Question, language: Language): Speech {
  const named = question.kind === 'picture' ? question.answers : [];
  return [question.prompt[language], ...named.map((answer) => answer.label[language])];
}

const styles = StyleSheet.create({ listen: { justifyContent: 'center', flexWrap: 'wrap' } });
