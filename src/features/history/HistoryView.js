import { useState } from 'react';

import { Row } from '../../components/ui/index.js';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { HistoryExportButton } from '../export/index.js';
import { DateFilter } from './components/DateFilter.js';
import { DaySheet } from './components/DaySheet.js';
import { DrugFilter } from './components/DrugFilter.js';
import { HistoryList } from './components/HistoryList.js';
import { EMPTY_FILTER, getFilterRange } from './historyRecords.js';
import { createStyles } from './HistoryScreen.style.js';

/** The current patient's doses and symptoms, their filters, and the curves of any day. */
export function HistoryView() {
  const styles = useStyles(createStyles);
  const { timeZone } = useTimeFormat();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [chartDate, setChartDate] = useState(null);
  const updateFilter = (changes) => setFilter({ ...filter, ...changes });

  return (
    <>
      <Row gap="xs" align="flex-start" style={styles.filters}>
        <Row gap="sm" isWrapping isFlexible>
          <DrugFilter drugId={filter.drugId} onChange={updateFilter} />
          <DateFilter
            startDate={filter.startDate}
            endDate={filter.endDate}
            onChange={updateFilter}
          />
        </Row>
        <Row style={styles.exportButton}>
          <HistoryExportButton
            selection={{ drugId: filter.drugId, ...getFilterRange(filter, timeZone) }}
          />
        </Row>
      </Row>
      <HistoryList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
        onOpenDay={setChartDate}
      />
      {chartDate && (
        <DaySheet date={chartDate} onChangeDate={setChartDate} onClose={() => setChartDate(null)} />
      )}
    </>
  );
}
