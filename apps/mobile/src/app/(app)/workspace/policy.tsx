export { PolicyScreen as default } from '@/features/setup/policy/PolicyScreen';
