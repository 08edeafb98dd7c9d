export { AuditorsScreen as default } from '@/features/setup/auditors/AuditorsScreen';
