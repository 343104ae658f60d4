export { EmailScreen as default } from '@/features/signIn/EmailScreen';
