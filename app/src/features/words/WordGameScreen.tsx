import { starsFor, type WordTurn } from '@story/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Starfield } from '../../ui/Starfield.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech, useVoice } from '../../voice/useVoice.ts';
import { Answers } from '../quiz/Answers.tsx';
import { Stars } from '../quiz/Fanfare.tsx';
import { QuestionLayout } from '../quiz/QuestionLayout.tsx';
import { RoundAwning } from '../quiz/RoundAwning.tsx';
import { useWordGame, type WordGame } from './useWordGame.ts';

// Long enough to see which picture was right, and to hear its word once more.
const VERDICT_MS = 1500;

export function WordGameScreen(): ReactNode {
  const words = useWords();
  const game = useWordGame();

  if (!game.turn) return <GameOver score={game.score} total={game.turnsPlayed} />;
  return (
    <Screen>
      <RoundAwning
        title={words('myWords.game')}
        exitLabel={words('common.close')}
        share={game.timeUsed}
      />
      <Turn key={game.turnsPlayed} game={game} turn={game.turn} />
    </Screen>
  );
}

function Turn({ game, turn }: { game: WordGame; turn: WordTurn }): ReactNode {
  const phrase = usePhrases();
  const name = turn.word.label[game.language];
  const voice = useVoice([game.turnsPlayed === 0 ? phrase('word-game') : undefined, name]);
  const [chosenId, setChosenId] = useState<string>();
  const endTurn = useEffectEvent(game.answer);

  useEffect(() => {
    if (chosenId === undefined) return;
    const timer = setTimeout(() => endTurn(chosenId), VERDICT_MS);
    return () => clearTimeout(timer);
  }, [chosenId]);

  return (
    <QuestionLayout
      question={
        <Button
          testID="word-to-find"
          tone="chosen"
          icon="speaker"
          radius={RADIUS.round}
          label={name?.text ?? ''}
          accessibilityLanguage={game.language}
          onPress={() => voice.say([name])}
        />
      }
      answers={
        <Answers
          question={{ kind: 'picture', answers: turn.pictures, rightAnswerId: turn.word.id }}
          language={game.language}
          chosenId={chosenId}
          // A picture that glowed while its word is said would give the answer away.
          voice={{ ...voice, saying: null }}
          onChoose={({ id }) => {
            setChosenId(id);
            voice.say([name]);
          }}
        />
      }
    />
  );
}

function GameOver(result: { score: number; total: number }): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const cheer = usePhrases()('cheer-good');
  useOpeningSpeech([cheer]);
  return (
    <Screen ground="sky">
      <Starfield />
      <Scroller>
        <Column style={styles.middle}>
          <Stars count={starsFor(result)} />
          <Text role="heading" kind="title" color="onSky" centered>
            {cheer.text}
          </Text>
          <Text kind="label" color="lamp" centered>
            {words('quiz.score', result)}
          </Text>
          <Button
            tone="lamp"
            icon="retry"
            label={words('myWords.again')}
            onPress={() => navigation.replace('WordGame')}
          />
          <Button
            tone="sky"
            icon="back"
            label={words('myWords.title')}
            onPress={() => navigation.goBack()}
          />
        </Column>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
