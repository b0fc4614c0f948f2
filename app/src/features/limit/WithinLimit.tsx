import { EXTRA_MINUTES, minutesToGrant, type ExtraTime } from '@story/core';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useChild, useFamily, useServices } from '../../data/contexts.ts';
import { useToday } from '../../data/useNow.ts';
import { todayOn } from '../../device/clock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { PinSheet } from '../pin/PinSheet.tsx';
import type { Playback } from '../player/playback.ts';
import { secondsLeftFor } from './secondsLeftFor.ts';

interface WithinLimitProps {
  /** What goes on playing once a parent grants more time. */
  playback: Playback | null;
  children: ReactNode;
}

/** Shows "Time's up" in place of its children once the day's reading time is used. */
export function WithinLimit({ playback, children }: WithinLimitProps): ReactNode {
  const child = useChild();
  const { records } = useFamily();
  const { clock, newId } = useServices();
  const today = useToday();
  const hasTime = useStore(records.store, () => secondsLeftFor(child, records, today) > 0);

  async function grant(): Promise<void> {
    const extra: ExtraTime = {
      kind: 'extra-time',
      id: newId(),
      childId: child.id,
      localDay: todayOn(clock),
      minutes: minutesToGrant(secondsLeftFor(child, records, today)),
    };
    // A record that the disk refuses still counts.
    await records.save([extra]).catch(noop);
    playback?.send({ kind: 'resumed' });
  }

  return hasTime ? children : <TimesUp onGrant={() => void grant()} />;
}

function TimesUp({ onGrant }: { onGrant: () => void }): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const goodbye = usePhrases()('times-up');
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  useOpeningSpeech([goodbye]);

  return (
    <Screen>
      <Scroller>
        <Notice illustration="rest" title={words('player.timesUp')} advice={goodbye.text}>
          <Button
            tone="lamp"
            icon="home"
            label={words('home.tab')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
          <Button
            icon="lock"
            label={words('player.moreTime', { minutes: EXTRA_MINUTES })}
            onPress={() => setIsAskingForPin(true)}
          />
        </Notice>
      </Scroller>
      {isAskingForPin && <PinSheet onUnlocked={onGrant} onClose={() => setIsAskingForPin(false)} />}
    </Screen>
  );
}
