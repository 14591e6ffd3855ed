import { getDrugName, getLocalDate } from '@dosewave/domain';
import { useState } from 'react';
import { BottomSheet, DetailList, IconButton } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatLongDate } from '../../../utils/dateFormats.js';
import { ExportAction } from './ExportAction.js';
import { OfflineNote, PrivacyNote } from './ExportNotes.js';
import { useExport } from '../useExport.js';
import { useHistoryFile } from '../useExportFiles.js';

/**
 * Exports the patient's own history for `selection`, which is `{ drugId, startAt, endAt }`. The
 * Mirror view has no export, since a patient's records are never stored on a professional's phone.
 */
export function HistoryExportButton({ selection }) {
  const { isReadOnly } = usePatientSource();
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const [isOpen, setIsOpen] = useState(false);
  if (isReadOnly || !isHistoryComplete) return null;
  return (
    <>
      <IconButton
        variant="plain"
        color="brand"
        icon="share-outline"
        label="Export this list"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HistoryExportSheet selection={selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function HistoryExportSheet({ selection, onClose }) {
  const { drugId, startAt, endAt } = selection;
  const catalog = useCatalog();
  const { timeZone } = useTimeFormat();
  const exporter = useExport();
  const file = useHistoryFile(selection);
  const formatDay = (at) => formatLongDate(getLocalDate(at, timeZone));
  const details = [
    { label: 'Entries', value: drugId ? getDrugName(catalog, drugId) : 'All doses and symptoms' },
    { label: 'From', value: Number.isFinite(startAt) ? formatDay(startAt) : 'The first entry' },
    { label: 'To', value: Number.isFinite(endAt) ? formatDay(endAt - 1) : 'Today' },
  ];

  return (
    <BottomSheet title="Export as a spreadsheet" onClose={onClose}>
      <DetailList details={details} />
      {!exporter.errorMessage && <OfflineNote />}
      <ExportAction exporter={exporter} file={file} onShared={onClose} />
      <PrivacyNote />
    </BottomSheet>
  );
}
