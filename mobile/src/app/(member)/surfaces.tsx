export { SurfacesScreen as default } from '@/features/surfaces/SurfacesScreen';
