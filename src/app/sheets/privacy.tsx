export { PrivacySheet as default } from '@/modals/privacy/PrivacySheet';
