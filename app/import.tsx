export { ImportSheet as default } from '@/components/import/ImportSheet';
