export { SsoScreen as default } from '@/features/auth/SsoScreen';
