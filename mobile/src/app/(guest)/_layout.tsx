export { GuestLayout as default } from '@/features/navigation/GuestLayout';
