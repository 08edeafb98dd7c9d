export { ErpScreen as default } from '@/features/erp/ErpScreen';
