import type { RowRequest } from '@kinlatch/domain/contracts/imports';
import type { ImportPlan, RowResult } from '@kinlatch/domain/entities/roster-import';
import type { ImportOptions } from '@kinlatch/domain/rules/roster-import';
import { useEffect, useMemo, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import type { RequestError } from '../../services/firebase/request-error';

export interface ImportJob {
  plan: ImportPlan;
  options: ImportOptions;
  chunks: RowRequest[][];
}

interface ImportRun {
  results: RowResult[];
  isFinished: boolean;
  /** Set while the run is paused. */
  error: RequestError | undefined;
  resumeImport: () => void;
}

/** Sends the job's chunks in order while the caller is mounted, and pauses at the first failure. */
export function useImportRun({ chunks, options }: ImportJob): ImportRun {
  const { run } = useAction('importParticipants');
  const [chunkResults, setChunkResults] = useState<RowResult[][]>([]);
  const [error, setError] = useState<RequestError>();
  const rows = chunks[chunkResults.length];

  useEffect(() => {
    if (!rows || error) {
      return undefined;
    }
    let isCurrent = true;
    void run({ rows, ...options }).then(result => {
      if (!isCurrent) {
        return;
      }
      if (result.isSuccess) {
        setChunkResults(previous => [...previous, result.output.results]);
      } else {
        setError(result.error);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [rows, options, error, run]);

  return {
    results: useMemo(() => chunkResults.flat(), [chunkResults]),
    isFinished: rows === undefined,
    error,
    resumeImport: () => setError(undefined),
  };
}
