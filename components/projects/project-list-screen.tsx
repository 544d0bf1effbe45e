import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/common/button';
import { Page, PageBody } from '@/components/common/page';
import { Toggle } from '@/components/forms/toggle';
import { DownloadNotice } from '@/components/sync/download-notice';
import { ReturnedProjectNotices } from '@/components/sync/returned-project-notices';
import { formatCount, formatNumber } from '@/domain/format';
import type { Project } from '@/domain/records';
import { useProjects, useRecentWork } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';

import { NoProjectsYet } from './no-projects-yet';
import { ProjectListItem } from './project-list-item';

export function ProjectListScreen() {
  const gated = useAccessGate();
  const workOf = useRecentWork();
  const [showArchived, setShowArchived] = useState(false);

  const lastTouched = ({ id, createdAt }: Project) =>
    Math.max(createdAt, workOf(id).sessions.at(-1)?.startAt ?? 0);
  const projects = [...useProjects()].sort((a, b) => lastTouched(b) - lastTouched(a));
  const current = projects.filter(({ status }) => status !== 'archived');
  const archived = projects.filter(({ status }) => status === 'archived');

  return (
    <Page
      title="Projects"
      subtitle={formatCount(current.length, 'project')}
      actions={
        <IconButton
          label="New project"
          icon="add"
          tone="primary"
          onPress={gated(() => router.push('/project-form'))}
        />
      }
    >
      <PageBody>
        {projects.length > 0 && <DownloadNotice />}
        <ReturnedProjectNotices />
        {current.length === 0 && (
          <NoProjectsYet message="A novel, a thesis, a blog: give it a title and a target, and watch it grow." />
        )}
        {current.map((project) => (
          <ProjectListItem key={project.id} project={project} />
        ))}
        {archived.length > 0 && (
          <Toggle
            label={`Show archived (${formatNumber(archived.length)})`}
            value={showArchived}
            onChange={setShowArchived}
          />
        )}
        {showArchived && archived.map((project) => <ProjectListItem key={project.id} project={project} />)}
      </PageBody>
    </Page>
  );
}
