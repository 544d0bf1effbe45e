export { ProjectLayout as default } from '@/components/projects/project-frame';
