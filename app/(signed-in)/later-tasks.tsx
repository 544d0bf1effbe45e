export { LaterTasksScreen as default } from '@/components/tasks/later-tasks-screen';
