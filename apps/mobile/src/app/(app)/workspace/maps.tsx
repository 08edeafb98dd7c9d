export { MapsScreen as default } from '@/features/setup/company/MapsScreen';
