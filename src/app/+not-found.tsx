export { NotFoundScreen as default } from '@/features/boards/NotFoundScreen';
