import type { Language, Page } from '@story/core';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Toggle } from '../../ui/Field.tsx';
import { Thumbnail } from '../../ui/Picture.tsx';
import { Column, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useScreenShape } from '../../ui/useScreenShape.ts';

/** A page's lines in type large enough to read aloud from. */
export function Prompter({ page, language }: { page: Page; language: Language }): ReactNode {
  const words = useWords();
  const children = useStore(useFamily().children);
  const [showsLatin, setShowsLatin] = useState(children.some((child) => child.showsLatinSpelling));
  const { isShort } = useScreenShape();
  const lines = compact(page.lines[language] ?? []);
  return (
    <Scroller key={page.picture} persistentScrollbar>
      <Column>
        {!isShort && <Thumbnail path={page.picture} />}
        {lines.map(({ text, latin }, index) => (
          <View key={index}>
            <Text kind={isShort ? 'story' : 'largeStory'} language={language}>
              {text}
            </Text>
            {showsLatin && latin !== undefined && (
              <Text kind={isShort ? 'body' : 'story'} color="secondInk">
                {latin}
              </Text>
            )}
          </View>
        ))}
        {lines.some((line) => line.latin !== undefined) && (
          <Toggle
            label={words('rules.latin')}
            detail={words('rules.latinDetail')}
            isOn={showsLatin}
            onChange={setShowsLatin}
          />
        )}
      </Column>
    </Scroller>
  );
}
