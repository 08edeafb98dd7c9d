export { PunchScreen as default } from '@/features/punch/PunchScreen';
