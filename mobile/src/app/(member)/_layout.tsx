export { MemberLayout as default } from '@/features/navigation/MemberLayout';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
