import { localDayOf, type Entitlement } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily, useServices } from '../../data/contexts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { wordDay } from '../../i18n/dates.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import { Button, LinkButton } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { LegalLinks } from '../legal/LegalLinks.tsx';
import { Plans } from './Plans.tsx';

const BENEFITS = ['library', 'magic', 'microphone', 'download'] as const;

export function SubscriptionScreen(): ReactNode {
  const words = useWords();
  const { entitlement } = useStore(useFamily().grants);
  const isPremium = useIsPremium();
  return (
    <Page title={words('paywall.title')}>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name={benefit} color="lampEdge" size={28} />
          <Text kind="label">{words(`paywall.${benefit}`)}</Text>
        </Row>
      ))}
      {isPremium ? <CurrentPlan entitlement={entitlement} /> : <Plans />}
      <Restore isPremium={isPremium} />
      <LegalLinks documents={['terms', 'privacy']} />
    </Page>
  );
}

function CurrentPlan({
  entitlement: { plan, expiresAt, willRenew },
}: {
  entitlement: Entitlement;
}): ReactNode {
  const words = useWords();
  const language = useLanguage();
  const { billing, clock } = useServices();
  const managing = useMutation({ mutationFn: billing.showManageSheet });
  const lastDay = expiresAt && localDayOf(new Date(expiresAt), clock.timeZone());
  const date =
    lastDay && wordDay(lastDay, language, { day: 'numeric', month: 'long', year: 'numeric' });
  return (
    <>
      <Text kind="title" color="right">
        {words(`paywall.${plan}`)}
      </Text>
      {date && <Text>{words(willRenew ? 'paywall.renewsOn' : 'paywall.endsOn', { date })}</Text>}
      <Button label={words('paywall.manage')} onPress={() => managing.mutate()} />
      <Problem message={describeFailure(managing.error, words)} />
    </>
  );
}

function Restore({ isPremium }: { isPremium: boolean }): ReactNode {
  const words = useWords();
  const restoring = useMutation({ mutationFn: useFamily().purchases.restore });
  const result = isPremium ? 'paywall.restored' : 'paywall.nothingToRestore';
  return (
    <>
      <LinkButton
        label={words('paywall.restore')}
        disabled={restoring.isPending}
        onPress={() => restoring.mutate()}
      />
      {restoring.data && (
        <Text aria-live="polite" centered>
          {words(restoring.data.includes('undelivered') ? 'paywall.undelivered' : result)}
        </Text>
      )}
      <Problem message={describeFailure(restoring.error, words)} />
    </>
  );
}
