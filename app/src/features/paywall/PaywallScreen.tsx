import { useEffect, useState, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { InParentLanguage } from '../../i18n/InParentLanguage.tsx';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { PinGate } from '../pin/PinGate.tsx';
import { SubscriptionScreen } from './SubscriptionScreen.tsx';

/** A child sees no price. Those come after the PIN, and a purchase goes on to what was tapped. */
export function PaywallScreen({ route, navigation }: ChildScreenProps<'Paywall'>): ReactNode {
  const { read, download } = route.params;
  const { downloads } = useFamily();
  const isPremium = useIsPremium();
  const [hasGrownUp, setHasGrownUp] = useState(false);

  useEffect(() => {
    if (!isPremium) return;
    if (download) void downloads.add(download);
    if (read) navigation.replace('Player', read);
    else navigation.goBack();
  }, [isPremium, read, download, downloads, navigation]);

  if (!hasGrownUp)
    return <AskAGrownUp onGrownUp={() => setHasGrownUp(true)} onBack={() => navigation.goBack()} />;
  return (
    <InParentLanguage>
      <PinGate>
        <SubscriptionScreen />
      </PinGate>
    </InParentLanguage>
  );
}

function AskAGrownUp({
  onGrownUp,
  onBack,
}: {
  onGrownUp: () => void;
  onBack: () => void;
}): ReactNode {
  const words = useWords();
  useOpeningSpeech([usePhrases()('ask-a-grown-up')]);
  return (
    <Screen>
      <Scroller>
        <Notice
          illustration="grown-up"
          title={words('story.askGrownUp')}
          advice={words('story.locked')}
        >
          <Button tone="lamp" icon="back" label={words('common.back')} onPress={onBack} />
          <Button icon="parents" label={words('paywall.grownUp')} onPress={onGrownUp} />
        </Notice>
      </Scroller>
    </Screen>
  );
}
