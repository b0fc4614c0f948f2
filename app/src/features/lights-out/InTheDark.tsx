import { useEffect, useState, type ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OverPicture } from '../../ui/PictureSpread.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { Starfield } from '../../ui/Starfield.tsx';
import { WithinLimit } from '../limit/WithinLimit.tsx';
import { Controls } from '../player/Controls.tsx';
import type { Reading } from '../player/reading/reading.ts';
import { useTidyingUpAfterReading } from '../player/useReading.ts';
import { storyTitle } from '../story/storyTitle.ts';
import { playInTurn } from './playInTurn.ts';

/** Plays the queued stories with nothing to look at, and lets the screen go to sleep. */
export function InTheDark({ readings }: { readings: Reading[] }): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const [reading, setReading] = useState(readings[0] ?? null);
  useEffect(() => playInTurn(readings, setReading), [readings]);
  useTidyingUpAfterReading();

  const title = reading ? storyTitle(reading.story, reading.pair).text : words('bedtime.goodNight');
  const night = (
    <Screen ground="sky">
      <Starfield />
      <Scroller>
        <Notice illustration="rest" title={title} advice={words('bedtime.lockAdvice')} />
      </Scroller>
      {reading && <Controls reading={reading} />}
      <OverPicture>
        <RoundButton
          icon="close"
          label={words('player.exit')}
          onPress={() => navigation.goBack()}
        />
      </OverPicture>
    </Screen>
  );
  return reading ? <WithinLimit playback={reading.playback}>{night}</WithinLimit> : night;
}
