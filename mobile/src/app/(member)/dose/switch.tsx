export { SwitchScreen as default } from '@/features/dose/schedule/SwitchScreen';
