export { StatusScreen as default } from '@/features/privacy/StatusScreen';
