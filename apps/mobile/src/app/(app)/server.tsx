export { ServerScreen as default } from '@/features/server/ServerScreen';
