import { MAX_SEARCH_LENGTH } from '@story/core';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { TextBox } from '../../ui/Field.tsx';

export function SearchBox(props: { value: string; onChange: (search: string) => void }): ReactNode {
  const words = useWords();
  return (
    <TextBox
      icon="search"
      label={words('library.search')}
      placeholder={words('library.search')}
      value={props.value}
      onChangeText={props.onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
