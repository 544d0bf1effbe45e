import { useState } from 'react';

import type { ImportFile } from '@/domain/import/read-file';

import { ChooseFile } from './choose-file';
import { ImportPreview } from './import-preview';

/** `projectId` is where rows that name no project go. */
export function ImportSheet({ projectId }: { projectId?: string }) {
  const [file, setFile] = useState<ImportFile | null>(null);
  return file ? (
    <ImportPreview file={file} projectId={projectId} onChooseAnother={() => setFile(null)} />
  ) : (
    <ChooseFile onOpen={setFile} />
  );
}
