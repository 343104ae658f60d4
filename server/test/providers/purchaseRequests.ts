import type { AppStore } from '@evenweek/domain';
import type { LightMyRequestResponse } from 'fastify';

import type { TestMember } from '../testServer';

export function submitPurchase(
  member: TestMember,
  store: AppStore,
  purchaseToken: string,
): Promise<LightMyRequestResponse> {
  return member.request({
    method: 'POST',
    url: '/subscription/purchases',
    payload: { store, purchaseToken },
  });
}

export async function fetchPremiumExpiry(member: TestMember): Promise<number | null> {
  return (await member.request({ url: '/account' })).json().premiumExpiresAtMs;
}
