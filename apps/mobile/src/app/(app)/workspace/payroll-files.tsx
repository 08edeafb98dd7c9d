export { PayrollFilesScreen as default } from '@/features/export/setup/PayrollFilesScreen';
