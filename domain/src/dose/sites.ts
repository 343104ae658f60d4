/** In rotation order. */
export const INJECTION_SITES = [
  'abd_left',
  'abd_right',
  'thigh_left',
  'thigh_right',
  'arm_left',
  'arm_right',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const SITE_LABELS: Record<InjectionSite, string> = {
  abd_left: 'Abdomen, left',
  abd_right: 'Abdomen, right',
  thigh_left: 'Thigh, left',
  thigh_right: 'Thigh, right',
  arm_left: 'Upper arm, left',
  arm_right: 'Upper arm, right',
};

export function getNextSite(lastSite: InjectionSite | null): InjectionSite {
  const nextIndex = lastSite === null ? 0 : INJECTION_SITES.indexOf(lastSite) + 1;
  return INJECTION_SITES[nextIndex] ?? INJECTION_SITES[0];
}
