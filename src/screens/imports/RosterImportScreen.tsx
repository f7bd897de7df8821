import type { ImportPreview } from '@kinlatch/domain/entities/roster-import';
import { type ReactElement, useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ColumnsStep } from './ColumnsStep';
import { FileStep, type RosterFile } from './FileStep';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import type { ImportJob } from './useImportRun';

interface ImportDraft {
  file: RosterFile;
  preview: ImportPreview;
  areColumnsConfirmed: boolean;
}

export function RosterImportScreen(): ReactElement {
  const [draft, setDraft] = useState<ImportDraft>();
  const [job, setJob] = useState<ImportJob>();
  useDiscardGuard(draft !== undefined && job === undefined);

  if (job) {
    return <ProgressStep job={job} />;
  }
  if (!draft) {
    return (
      <FileStep
        onPreview={(file, preview) => setDraft({ file, preview, areColumnsConfirmed: false })}
      />
    );
  }
  if (draft.areColumnsConfirmed && draft.preview.plan) {
    return (
      <ReviewStep
        plan={draft.preview.plan}
        onStart={setJob}
        onEditColumns={() => setDraft({ ...draft, areColumnsConfirmed: false })}
      />
    );
  }
  return (
    <ColumnsStep
      file={draft.file}
      preview={draft.preview}
      onConfirm={preview => setDraft({ ...draft, preview, areColumnsConfirmed: true })}
      onChangeFile={() => setDraft(undefined)}
    />
  );
}
