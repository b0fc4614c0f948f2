import { languagesOf, type PictureWord } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChild } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { Button } from '../../ui/Button.tsx';
import { CutOut } from '../../ui/CutOut.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Picture } from '../../ui/Picture.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Grid } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE } from '../../ui/theme.ts';
import { useGrid } from '../../ui/useGrid.ts';
import { useVoice, type Voice } from '../../voice/useVoice.ts';
import { useMyWords } from './useMyWords.ts';

const NARROWEST_CARD = 140;

export function MyWordsScreen({ navigation }: ChildScreenProps<'MyWords'>): ReactNode {
  const words = useWords();
  const myWords = useMyWords();
  const voice = useVoice();
  return (
    <Screen>
      <TitleAwning title={words('myWords.title')} onBack={() => navigation.goBack()} />
      <Scroller>
        {myWords.length === 0 && (
          <Notice
            illustration="empty"
            title={words('myWords.emptyTitle')}
            advice={words('myWords.emptyAdvice')}
          />
        )}
        {myWords.length > 1 && (
          <Column>
            <Button
              tone="lamp"
              icon="game"
              label={words('myWords.game')}
              onPress={() => navigation.navigate('WordGame')}
            />
          </Column>
        )}
        <Grid>
          {myWords.map((word) => (
            <WordCard key={word.id} word={word} voice={voice} />
          ))}
        </Grid>
      </Scroller>
    </Screen>
  );
}

/** A tap says the word in both of the child's languages. */
function WordCard({ word, voice }: { word: PictureWord; voice: Voice }): ReactNode {
  const { languages } = useChild();
  const { cellWidth } = useGrid(NARROWEST_CARD);
  const names = languagesOf(languages).map((language) => word.label[language]);
  return (
    <CutOut
      tone={names.some((name) => name?.audio === voice.saying) ? 'chosen' : 'paper'}
      radius={RADIUS.large}
      style={{ width: cellWidth }}
      faceStyle={styles.face}
      onPress={() => voice.say(names)}
    >
      <Picture path={word.picture} style={styles.picture} />
      {languagesOf(languages).map((language) => (
        <Text
          key={language}
          kind="smallLabel"
          language={language}
          color={language === languages.primary ? 'ink' : 'secondInk'}
          centered
        >
          {word.label[language]?.text ?? ''}
        </Text>
      ))}
    </CutOut>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'column', justifyContent: 'flex-start', padding: SPACE.small },
  picture: { width: '80%', aspectRatio: 1 },
});
