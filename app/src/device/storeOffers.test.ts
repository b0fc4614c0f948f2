import { bestOffer, termsOf } from './storeOffers.ts';

const phases = (...prices) => ({
  pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })),
});
const WEEK_FREE = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 } };
const BASE_PLAN = { offerTokenAndroid: 'base', pricingPhasesAndroid: phases('₹199') };
const PLAY_TRIAL = {
  ...WEEK_FREE,
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: phases('Free', '₹199'),
};

const onPlay = (...subscriptionOffers) => ({
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers,
});
const onAppStore = (...subscriptionOffers) => ({
  platform: 'ios',
  displayPrice: '5,99 €',
  subscriptionOffers,
});

test("Play's trial shows the price that follows it", () => {
  expect(termsOf(onPlay(BASE_PLAN, PLAY_TRIAL))).toEqual({ price: '₹199', trialDays: 7 });
});

test('a buyer whom Play offers no trial gets the base plan', () => {
  expect(bestOffer(onPlay(BASE_PLAN)).offerTokenAndroid).toBe('base');
});

test("the App Store's introductory offer is the trial", () => {
  expect(termsOf(onAppStore({ ...WEEK_FREE, type: 'introductory' }))).toEqual({
    price: '5,99 €',
    trialDays: 7,
  });
});

test("the App Store's promotional offer is not shown as a trial", () => {
  expect(termsOf(onAppStore({ ...WEEK_FREE, type: 'promotional' })).trialDays).toBeNull();
});
