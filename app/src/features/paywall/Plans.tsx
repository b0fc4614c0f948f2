import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { failureCodeOf } from '../../data/api/failure.ts';
import { useFamily, useServices } from '../../data/contexts.ts';
import type { Offering, PaidPlan } from '../../device/billing.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { CutOut } from '../../ui/CutOut.tsx';
import { Loading } from '../../ui/Notice.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';

/** The store's plans at the store's prices. */
export function Plans(): ReactNode {
  const words = useWords();
  const offerings = useQuery({
    queryKey: ['offerings'],
    queryFn: useServices().billing.getOfferings,
    gcTime: 0,
  });
  const [plan, setPlan] = useState<PaidPlan>('yearly');
  const chosen = offerings.data?.find((offering) => offering.plan === plan);

  if (offerings.isPending) return <Loading />;
  if (!offerings.data || !chosen) {
    return (
      <>
        <Problem message={words('paywall.storeUnreachable')} />
        <Button
          tone="lamp"
          icon="retry"
          label={words('common.retry')}
          onPress={() => void offerings.refetch()}
        />
      </>
    );
  }
  return (
    <>
      {offerings.data.map((offering) => (
        <PlanCard
          key={offering.plan}
          offering={offering}
          isChosen={offering === chosen}
          onPress={() => setPlan(offering.plan)}
        />
      ))}
      <Checkout offering={chosen} />
    </>
  );
}

interface PlanCardProps {
  offering: Offering;
  isChosen: boolean;
  onPress: () => void;
}

function PlanCard({ offering: { plan, price }, isChosen, onPress }: PlanCardProps): ReactNode {
  const words = useWords();
  return (
    <CutOut
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? 'chosen' : 'paper'}
      faceStyle={styles.plan}
      onPress={onPress}
    >
      <Text kind="label">{words(`paywall.${plan}`)}</Text>
      <Text kind="title">{words(`paywall.${plan}Price`, { price })}</Text>
      {isChosen && <CornerMark icon="check" tone="lamp" />}
    </CutOut>
  );
}

function Checkout({ offering: { plan, price, trialDays } }: { offering: Offering }): ReactNode {
  const words = useWords();
  const {
    data: sale,
    error,
    isPending,
    mutate: buy,
  } = useMutation({ mutationFn: useFamily().purchases.buy });
  const cost = words(`paywall.${plan}Price`, { price });
  const wasDeclined = error !== null && failureCodeOf(error) === null;
  return (
    <>
      <Button
        tone="lamp"
        label={
          trialDays ? words('paywall.startTrial', { days: trialDays }) : words('paywall.subscribe')
        }
        isBusy={isPending}
        onPress={() => buy(plan)}
      />
      {(sale === 'waiting' || sale === 'undelivered') && (
        <Text aria-live="polite" kind="smallLabel" centered>
          {words(`paywall.${sale}`)}
        </Text>
      )}
      <Problem message={wasDeclined ? words('paywall.declined') : describeFailure(error, words)} />
      <Text kind="caption" color="softInk" centered>
        {`${trialDays ? words('paywall.afterTrial', { days: trialDays, cost }) : `${cost}.`} ${words('paywall.renewal')}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
  },
});
