export { ProjectLayout as default } from '@/components/projects/project-frame';
export { LoadingCards as SuspenseFallback } from '@/components/common/loading-cards';
