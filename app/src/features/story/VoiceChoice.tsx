import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { Icon } from '../../ui/Icon.tsx';
import type { Choosing } from './useReadingChoice.ts';

/** The parents' recordings of a story, beside the narrator. */
export function VoiceChoice({ choosing }: { choosing: Choosing }): ReactNode {
  const words = useWords();
  const { ownVoices, choice, setOwnVoice } = choosing;

  if (ownVoices.length === 0) return null;
  return (
    <ChipGroup label={words('story.recordings')}>
      {ownVoices.map((voice) => (
        <Chip
          key={voice.id}
          picture={<Icon name="heart" color="wrong" />}
          label={`${voice.name} · ${LANGUAGE_NAMES[voice.language]}`}
          isChosen={voice === choice.ownVoice}
          onPress={() => setOwnVoice(voice)}
        />
      ))}
      <Chip
        picture={<Icon name="speaker" color="softInk" />}
        label={words('story.narrator')}
        isChosen={choice.ownVoice === null}
        onPress={() => setOwnVoice(null)}
      />
    </ChipGroup>
  );
}
