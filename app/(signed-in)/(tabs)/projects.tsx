export { ProjectListScreen as default } from '@/components/projects/project-list-screen';
