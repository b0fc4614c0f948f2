import { languagesOf, storyAccess, type LanguagePair, type StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nameLanguages } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/Chip.tsx';
import { Toggle } from '../../ui/Field.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { OverPicture, PictureSpread } from '../../ui/PictureSpread.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useVoice } from '../../voice/useVoice.ts';
import { ModeButtons } from './ModeButtons.tsx';
import { StoryFacts } from './StoryFacts.tsx';
import { usePairChoice } from './usePairChoice.ts';

export function StoryDetailScreen({
  route,
  navigation,
}: ChildScreenProps<'StoryDetail'>): ReactNode {
  const { story } = route.params;
  const words = useWords();
  const phrase = usePhrases();
  const choice = usePairChoice(story);
  const advice = storyAccess(story) === 'open' ? 'tap-to-listen' : 'ask-a-grown-up';
  useVoice([story.title[choice.pair.primary], phrase(advice)]);

  return (
    <Screen>
      <PictureSpread picture={story.cover}>
        <Scroller>
          <Column>
            <Titles story={story} pair={choice.pair} />
            <ModeButtons story={story} pair={choice.pair} />
            {choice.bothLanguages && (
              <Toggle
                label={words('story.bilingual')}
                detail={nameLanguages(choice.bothLanguages)}
                isOn={choice.pair.second !== null}
                onChange={choice.setIsBilingual}
              />
            )}
            <StoryFacts story={story} pair={choice.pair} />
            <ChipGroup label={words('story.languages')}>
              <LanguageChips
                languages={story.languages}
                chosen={choice.pair.primary}
                onChoose={choice.setPrimary}
              />
            </ChipGroup>
            <Text kind="caption" color="softInk" language="en">
              {story.credits}
            </Text>
          </Column>
        </Scroller>
      </PictureSpread>
      <OverPicture>
        <RoundButton icon="back" label={words('common.back')} onPress={() => navigation.goBack()} />
      </OverPicture>
    </Screen>
  );
}

function Titles({ story, pair }: { story: StorySummary; pair: LanguagePair }): ReactNode {
  return (
    <View>
      {languagesOf(pair).map((language) => (
        <Text
          key={language}
          role="heading"
          language={language}
          kind={language === pair.primary ? 'title' : 'label'}
          color={language === pair.primary ? 'ink' : 'secondInk'}
        >
          {story.title[language]?.text ?? ''}
        </Text>
      ))}
    </View>
  );
}
