export { CompanyScreen as default } from '@/features/setup/company/CompanyScreen';
