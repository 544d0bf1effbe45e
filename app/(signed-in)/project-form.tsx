import { useLocalSearchParams } from 'expo-router';

import { ProjectSheet } from '@/components/projects/project-sheet';

export default function ProjectFormRoute() {
  return <ProjectSheet id={useLocalSearchParams<{ id?: string }>().id} />;
}
