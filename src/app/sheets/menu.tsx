export { MenuSheet as default } from '@/modals/common/MenuSheet';
