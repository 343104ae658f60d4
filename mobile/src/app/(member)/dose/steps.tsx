export { StepsScreen as default } from '@/features/dose/steps/StepsScreen';
