import { languagesOf, suitsBedtime, type LanguagePair, type StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChild, useFamily } from '../../data/contexts.ts';
import { useIsOpen, useLanguagesWithinReach } from '../../data/useAccess.ts';
import { useIsBedtime } from '../../data/useBedtime.ts';
import { useToday } from '../../data/useNow.ts';
import { nameLanguages } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/Chip.tsx';
import { Toggle } from '../../ui/Field.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OverPicture, PictureSpread } from '../../ui/PictureSpread.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { usePhrases, type PhraseId } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { DownloadButton } from '../downloads/DownloadButton.tsx';
import { secondsLeftFor } from '../limit/secondsLeftFor.ts';
import { ModeButtons } from './ModeButtons.tsx';
import { StoryFacts } from './StoryFacts.tsx';
import { useReadingChoice, type Choosing } from './useReadingChoice.ts';
import { VoiceChoice } from './VoiceChoice.tsx';

export function StoryDetailScreen({
  route,
  navigation,
}: ChildScreenProps<'StoryDetail'>): ReactNode {
  const { story } = route.params;
  const words = useWords();
  const phrase = usePhrases();
  const choosing = useReadingChoice(story);
  const { pair } = choosing.choice;
  const isAsleep = useIsBedtime() && !suitsBedtime(story);
  const wayIn = useWayIn(story);
  const advice = phrase(isAsleep ? 'until-morning' : wayIn);
  useOpeningSpeech([story.title[pair.primary], advice]);

  return (
    <Screen>
      <PictureSpread picture={story.cover}>
        <Scroller>
          <Column>
            <Titles story={story} pair={pair} />
            {isAsleep ? (
              <Notice illustration="rest" title={words('bedtime.goodNight')} advice={advice.text} />
            ) : (
              <WaysIn choosing={choosing} />
            )}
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

function useWayIn(story: StorySummary): PhraseId {
  const secondsLeft = secondsLeftFor(useChild(), useFamily().records, useToday());
  if (!useIsOpen()(story)) return 'ask-a-grown-up';
  return secondsLeft > 0 ? 'tap-to-listen' : 'times-up';
}

function WaysIn({ choosing }: { choosing: Choosing }): ReactNode {
  const words = useWords();
  const { story, pair } = choosing.choice;
  const languages = useLanguagesWithinReach(story);
  return (
    <>
      <ModeButtons choice={choosing.choice} />
      <VoiceChoice choosing={choosing} />
      {choosing.bothLanguages && (
        <Toggle
          label={words('story.bilingual')}
          detail={nameLanguages(choosing.bothLanguages)}
          isOn={pair.second !== null}
          onChange={choosing.setIsBilingual}
        />
      )}
      <StoryFacts story={story} pair={pair} />
      <DownloadButton story={story} />
      <ChipGroup label={words('story.languages')}>
        <LanguageChips languages={languages} chosen={pair.primary} onChoose={choosing.setPrimary} />
      </ChipGroup>
    </>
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
