import type { Line, WordTiming } from '@story/core';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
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
        <Fragment key={word.from}>
          {text.slice(words[index - 1]?.to, word.from)}
          <NativeText
            suppressHighlighting
            testID={word === lit ? 'lit' : 'word'}
            style={word === lit && lamplight}
            onPress={onWordPress && (() => onWordPress(word))}
          >
            {text.slice(word.from, word.to)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(words.at(-1)?.to)}
    </NativeText>
  );
}
