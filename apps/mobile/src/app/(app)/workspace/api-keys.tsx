export { ApiKeysScreen as default } from '@/features/setup/access/ApiKeysScreen';
