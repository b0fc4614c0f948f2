import type { LanguageCount } from '@story/core';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { BarChart } from '../../ui/BarChart.tsx';

export function LanguageChart({ counts }: { counts: LanguageCount[] }): ReactNode {
  const words = useWords();
  const bars = counts.map(({ language, count }) => ({
    label: LANGUAGE_NAMES[language],
    value: count,
    caption: words('common.stories', { count }),
  }));
  return <BarChart bars={bars} />;
}
