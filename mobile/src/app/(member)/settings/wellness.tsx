export { WellnessScreen as default } from '@/features/settings/StatementScreens';
