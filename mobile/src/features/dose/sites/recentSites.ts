import type { DoseLog, InjectionSite, LocalDate } from '@evenweek/domain';

const RECENT_SITE_COUNT = 3;

export interface RecentSite {
  site: InjectionSite;
  localDate: LocalDate;
}

/** Returns the last use of the most recent distinct sites. `doses` are newest first. */
export function listRecentSites(doses: readonly DoseLog[]): RecentSite[] {
  const recentSites: RecentSite[] = [];
  for (const { site, localDate } of doses) {
    if (site && !recentSites.some((recent) => recent.site === site))
      recentSites.push({ site, localDate });
    if (recentSites.length === RECENT_SITE_COUNT) break;
  }
  return recentSites;
}
