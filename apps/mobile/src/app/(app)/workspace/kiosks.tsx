export { KiosksScreen as default } from '@/features/kiosk/setup/KiosksScreen';
