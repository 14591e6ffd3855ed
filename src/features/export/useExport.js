import { formatCount, getLocalDate } from '@dosewave/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ClientContext.js';

const IDLE_STATE = { format: null, progressText: null, errorMessage: null };

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

function getErrorMessage(error) {
  return error.code === 'unavailable'
    ? 'Your older records could not be downloaded, so no file was made. Go online and try again.'
    : 'The file could not be made. Check your connection and the free space on this phone, and try again.';
}

/**
 * Runs one export at a time. `startExport({ format, name, createContent })` opens the share sheet
 * once `createContent(progress)` has resolved to the whole file, which for a PDF is its HTML.
 * Nothing is shared after a failure, `cancelExport` or an unmount.
 */
export function useExport() {
  const { clock, sharing } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function endExport(finalState) {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ ...IDLE_STATE, ...finalState });
  }

  function createProgress(format, signal) {
    let recordCount = 0;
    function reportStep(progressText) {
      if (signal.aborted) throw new Error(`The ${format} export was cancelled`);
      setState({ ...IDLE_STATE, format, progressText });
    }
    function reportPage(pageSize) {
      recordCount += pageSize;
      reportStep(`${formatCount(recordCount, 'record')} downloaded`);
    }
    return { reportStep, reportPage };
  }

  function shareContent({ format, name, content }) {
    const fileName = `dosewave-${name}-${getLocalDate(clock.getNow(), clock.getTimeZone())}.${format}`;
    return format === 'pdf'
      ? sharing.sharePdf({ fileName, html: content })
      : sharing.shareFile({ fileName, content, mimeType: MIME_TYPES[format] });
  }

  /** Resolves to true if the share sheet was shown. */
  async function startExport({ format, name, createContent }) {
    if (controllerRef.current) return false;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const progress = createProgress(format, signal);
    try {
      progress.reportStep('Preparing the file');
      const content = await createContent(progress);
      progress.reportStep('Opening the share options');
      await shareContent({ format, name, content });
      if (!signal.aborted) endExport();
      return true;
    } catch (error) {
      if (!signal.aborted) endExport({ format, errorMessage: getErrorMessage(error) });
      return false;
    }
  }

  return { ...state, startExport, cancelExport: () => endExport() };
}
