export { DisplayScreen as default } from '@/features/settings/DisplayScreen';
