export { ConfirmDoseScreen as default } from '@/features/surfaces/ConfirmDoseScreen';
