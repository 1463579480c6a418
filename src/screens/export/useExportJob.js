import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '../../domain/errorMessages.js';
import { getToday } from '../../domain/format.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { exportReport } from '../../reports/exportReport.js';
import { loadPdfFonts } from './loadPdfFonts.js';

const IDLE_JOB = { status: 'idle' };
const WRITE_FAILURE_MESSAGE = "Couldn't make the report. Your records are safe.";
const STORAGE_FAILURE_MESSAGE = getErrorMessage({ code: 'storage_failed' });
const SHARE_FAILURE_MESSAGE = "Couldn't open the share sheet. The report is still ready to share.";

async function saveFile(files, { bytes, ...file }) {
  try {
    const uri = await files.writeCacheFile(file.name, bytes);
    return { file: { ...file, uri, byteCount: bytes.length } };
  } catch {
    return { errorMessage: STORAGE_FAILURE_MESSAGE };
  }
}

/**
 * Writes a report to the cache and opens the share sheet. `job.status` is 'idle', 'running' (with
 * `fraction`) or 'ready' (with `file`). After a failure, `job.errorMessage` is set.
 */
export function useExportJob() {
  const { files, haptics, sharing } = useDevice();
  const { engine } = useRuntime();
  const [job, setJob] = useState(IDLE_JOB);
  const abortControllerRef = useRef(null);
  const { runAction } = useExclusiveAction();

  const resetJob = useCallback(() => {
    abortControllerRef.current?.abort();
    setJob(IDLE_JOB);
  }, []);

  // The share sheet must not open over another screen.
  useFocusEffect(useCallback(() => resetJob, [resetJob]));

  async function openShareSheet(file) {
    setJob({ status: 'ready', file });
    try {
      await sharing.shareFile(file.uri, { mimeType: file.mimeType, title: file.name });
    } catch {
      setJob({ status: 'ready', file, errorMessage: SHARE_FAILURE_MESSAGE });
    }
  }

  // Android rejects a second request while its share sheet is open.
  const shareFile = (file) => runAction(() => openShareSheet(file));

  /** Resolves to `{ file }` or `{ errorMessage }`. */
  function writeFile(scope, options, signal) {
    const environment = {
      signal,
      loadFonts: () => loadPdfFonts(files),
      readPhotoBytes: engine.readPhotoBytes,
      onProgress: (fraction) => setJob({ status: 'running', fraction }),
    };
    return exportReport(scope, { ...options, date: getToday() }, environment).then(
      (report) => saveFile(files, report),
      () => ({ errorMessage: WRITE_FAILURE_MESSAGE }),
    );
  }

  async function startJob(scope, options) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    const { file, errorMessage } = await writeFile(scope, options, signal);
    if (signal.aborted) return;
    if (errorMessage) {
      setJob({ ...IDLE_JOB, errorMessage });
      return;
    }
    haptics.notifySuccess();
    await shareFile(file);
  }

  return { job, startJob, shareFile, resetJob };
}
