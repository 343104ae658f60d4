export const FREE_COACH_MESSAGES_PER_DAY = 5;

export function isPremiumActive(premiumExpiresAtMs: number | null, nowMs: number): boolean {
  return premiumExpiresAtMs !== null && premiumExpiresAtMs > nowMs;
}
