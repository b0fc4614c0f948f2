import type { Line, WordTiming } from '@story/core';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { useTextProps, type TextLook } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';

interface WordedTextProps extends TextLook {
  line: Line;
  lit: WordTiming | undefined;
  onWordPress: ((word: WordTiming) => void) | undefined;
}

/** One run of text, so that it wraps and is read aloud as a whole, with a span for each word. */
export function WordedText({
  line: { text, words },
  lit,
  onWordPress,
  ...look
}: WordedTextProps): ReactNode {
  const colors = useColors();
  const lamplight = { color: colors.onLamp, backgroundColor: colors.lamp };
  return (
    <NativeText {...useTextProps(text, look)}>
      {words.map((word, index) => (
        <Word
          key={index}
          text={text}
          word={word}
          previous={words[index - 1]}
          light={word === lit ? lamplight : null}
          onPress={onWordPress}
        />
      ))}
      {text.slice(words.at(-1)?.to)}
    </NativeText>
  );
}

interface WordProps {
  text: string;
  word: WordTiming;
  previous: WordTiming | undefined;
  light: TextStyle | null;
  onPress: WordedTextProps['onWordPress'];
}

/** A word with the space or marks before it. As the voice moves on, only two of them render. */
const Word = memo(function Word({ text, word, previous, light, onPress }: WordProps): ReactNode {
  return (
    <>
      {text.slice(previous?.to, word.from)}
      <NativeText
        suppressHighlighting
        testID={light ? 'lit' : 'word'}
        style={light}
        onPress={onPress && (() => onPress(word))}
      >
        {text.slice(word.from, word.to)}
      </NativeText>
    </>
  );
});
