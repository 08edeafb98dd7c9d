export { SetupLayout as default } from '@/features/setup/SetupLayout';
