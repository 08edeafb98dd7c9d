export { FirstAccountScreen as default } from '@/features/auth/FirstAccountScreen';
