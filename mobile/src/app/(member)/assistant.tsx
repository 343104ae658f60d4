export { AssistantDoseScreen as default } from '@/features/surfaces/AssistantDoseScreen';
