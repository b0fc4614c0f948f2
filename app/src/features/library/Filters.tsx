import { THEMES, type LibraryFilter } from '@story/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { art, Art } from '../../ui/Art.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { SPACE } from '../../ui/theme.ts';

interface FiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function Filters({ filter, onChange }: FiltersProps): ReactNode {
  const words = useWords();
  return (
    <View style={styles.filters}>
      <Strip>
        <Chip
          label={words('library.allThemes')}
          isChosen={filter.theme === null}
          onPress={() => onChange({ ...filter, theme: null })}
        />
        {THEMES.map((theme) => (
          <Chip
            key={theme}
            picture={<Art source={art.themes[theme]} width={38} />}
            label={words(`themes.${theme}`)}
            isChosen={filter.theme === theme}
            onPress={() => onChange({ ...filter, theme })}
          />
        ))}
      </Strip>
      <Strip>
        <Chip
          label={words('library.allLanguages')}
          isChosen={filter.language === null}
          onPress={() => onChange({ ...filter, language: null })}
        />
        <LanguageChips
          chosen={filter.language}
          onChoose={(language) => onChange({ ...filter, language })}
        />
      </Strip>
    </View>
  );
}

function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.large },
  strip: { gap: SPACE.small, paddingHorizontal: SPACE.large, paddingTop: SPACE.small },
});
