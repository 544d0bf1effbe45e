export { ShelfScreen as default } from '@/components/projects/shelf-screen';
