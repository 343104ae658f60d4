import { createStoreBilling, type NativeOffer } from '@/services/billing/storeBilling';

import { describeTerms, getSavingPercent } from './offeringText';

function buildPhase(price: number, period: string, cycleCount = 0) {
  return { price, formattedPrice: `€${price}`, period, cycleCount };
}

function buildOffer(
  plan: 'monthly' | 'yearly',
  phases: NativeOffer['phases'],
  offerToken = '',
): NativeOffer {
  return { productId: `evenweek_premium_${plan}`, offerToken, phases };
}

function getOfferings(offers: NativeOffer[]) {
  return createStoreBilling('google', {
    queryOffers: async () => offers,
    purchase: async () => 'cancelled',
    queryPurchases: async () => [],
    addListener: () => ({ remove: () => undefined }),
  }).getOfferings();
}

const MONTHLY_PHASE = buildPhase(10, 'P1M');

test('the offer with a free trial is chosen over the base plan', async () => {
  const offerings = await getOfferings([
    buildOffer('monthly', [MONTHLY_PHASE], 'base'),
    buildOffer('monthly', [buildPhase(0, 'P1W', 1), MONTHLY_PHASE], 'trial'),
  ]);

  expect(offerings.map(({ offerToken }) => offerToken)).toEqual(['trial']);
});

test.each([
  [[], '€10 a month.'],
  [[buildPhase(0, 'P2W', 1)], '14 days free, then €10 a month.'],
  [[buildPhase(0, 'P1W3D', 1)], '10 days free, then €10 a month.'],
  [[buildPhase(15, 'P3M', 1)], '€15 for 3 months, then €10 a month.'],
  [
    [buildPhase(0, 'P3D', 1), buildPhase(5, 'P1M', 2)],
    '3 days free, then €5 a month for 2 months, then €10 a month.',
  ],
])(
  'the terms state every price the member will pay: %#',
  async (introductoryPhases, expectedPrices) => {
    const [offering] = await getOfferings([
      buildOffer('monthly', [...introductoryPhases, MONTHLY_PHASE]),
    ]);

    expect(describeTerms(offering, 'google')).toBe(
      `${expectedPrices} Renews automatically until you cancel in Google Play.`,
    );
  },
);

test('the saving compares a year of each plan, rounded down', async () => {
  const offerings = await getOfferings([
    buildOffer('monthly', [MONTHLY_PHASE]),
    buildOffer('yearly', [buildPhase(70, 'P1Y')]),
  ]);

  expect(offerings.map((offering) => getSavingPercent(offering, offerings))).toEqual([41, 0]);
});
