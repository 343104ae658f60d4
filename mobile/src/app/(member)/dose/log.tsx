export { LogDoseScreen as default } from '@/features/dose/log/LogDoseScreen';
