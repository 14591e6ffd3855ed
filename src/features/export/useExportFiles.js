import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { useAlerts } from '../alerts/index.js';
import { loadAccountData, loadHistory } from './export.api.js';
import { formatHistoryCsv } from './formatHistoryCsv.js';
import { collectReport } from './report/collectReport.js';
import { renderReport } from './report/renderReport.js';

// Each hook returns the argument of `startExport` for one kind of file.

export function useReportFile(dayCount) {
  const client = useClient();
  const { clock } = useServices();
  const catalog = useCatalog();
  const alerts = useAlerts();
  const { timeZone, uses24HourClock } = useTimeFormat();

  async function createContent({ reportStep }) {
    const { user, isOnline } = client.sessionStore.getState();
    const records = { ...client.patientSource.store.getState(), catalog, alerts, user, isOnline };
    const report = await collectReport(
      { ...records, dayCount, timeZone, uses24HourClock, now: clock.getNow() },
      (index, count) => reportStep(`Estimating levels, ${index + 1} of ${count}`),
    );
    return renderReport(report);
  }
  return { format: 'pdf', name: 'report', createContent };
}

/** `selection` is `{ drugId, startAt, endAt }`. */
export function useHistoryFile(selection) {
  const { patientSource } = useClient();
  const catalog = useCatalog();
  const { timeZone } = useTimeFormat();

  async function createContent({ reportPage }) {
    const records = await loadHistory(patientSource, selection, reportPage);
    return formatHistoryCsv({ records, catalog, timeZone });
  }
  return { format: 'csv', name: 'history', createContent };
}

export function useAccountFile() {
  const client = useClient();
  const { clock, database } = useServices();

  async function createContent({ reportPage }) {
    const data = await loadAccountData({ client, database, now: clock.getNow() }, reportPage);
    return JSON.stringify(data, null, 2);
  }
  return { format: 'json', name: 'data', createContent };
}
