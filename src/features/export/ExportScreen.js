import { useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import { Card, Column, IconTile, Row, Screen, Text } from '../../components/ui/index.js';
import { usePatient } from '../../hooks/usePatient.js';
import { PeriodControl } from '../insights/index.js';
import { ExportAction } from './components/ExportAction.js';
import { OfflineNote, PrivacyNote } from './components/ExportNotes.js';
import { useExport } from './useExport.js';
import { useAccountFile, useHistoryFile, useReportFile } from './useExportFiles.js';

const DEFAULT_REPORT_DAY_COUNT = 30;
const WHOLE_HISTORY = { drugId: null, startAt: -Infinity, endAt: Infinity };

export function ExportScreen() {
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  return (
    <Screen title="Export">{isHistoryComplete ? <ExportCards /> : <RecordsPlaceholder />}</Screen>
  );
}

function ExportCards() {
  const exporter = useExport();
  const [dayCount, setDayCount] = useState(DEFAULT_REPORT_DAY_COUNT);
  const reportFile = useReportFile(dayCount);
  const historyFile = useHistoryFile(WHOLE_HISTORY);
  const accountFile = useAccountFile();

  return (
    <>
      <OfflineNote />
      <ExportCard
        icon="document-text"
        title="Appointment report"
        text="Your profile, medicines, doses, levels, alerts and symptoms, ready to print or send."
      >
        <PeriodControl value={dayCount} onChange={setDayCount} />
        <ExportAction exporter={exporter} file={reportFile} />
      </ExportCard>
      <ExportCard
        icon="grid"
        title="History spreadsheet"
        text="Every dose and symptom. For one medicine or some dates, export from History."
      >
        <ExportAction exporter={exporter} file={historyFile} variant="secondary" />
      </ExportCard>
      <ExportCard
        icon="archive"
        title="All your data"
        text="A full copy of your account, in a format that other software can read."
      >
        <ExportAction exporter={exporter} file={accountFile} variant="secondary" />
      </ExportCard>
      <PrivacyNote />
    </>
  );
}

function ExportCard({ icon, title, text, children }) {
  return (
    <Card>
      <Row align="flex-start">
        <IconTile name={icon} />
        <Column gap="none" isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption">{text}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
