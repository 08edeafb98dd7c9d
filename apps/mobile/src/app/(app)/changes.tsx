export { OwnTrailScreen as default } from '@/features/audit/OwnTrailScreen';
