export { ConfirmSheet as default } from '@/modals/common/ConfirmSheet';
