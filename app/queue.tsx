export { QueueSheet as default } from '@/components/queue/QueueSheet';
