import { addDays, formatDate } from '@dosewave/domain';
import { useState } from 'react';

import { BottomSheet, Button, Chip, DateField, Row } from '../../../components/ui/index.js';
import { useTodayDate } from '../../../hooks/useTodayDate.js';

const PRESET_DAY_COUNTS = [7, 30];

function formatRange({ startDate, endDate, todayDate }) {
  const isThisYear = [startDate, endDate].every(
    (date) => !date || date.slice(0, 4) === todayDate.slice(0, 4),
  );
  const formatLimit = (date) => formatDate(date, isThisYear ? 'D MMM' : 'D MMM YYYY');

  if (!startDate) return endDate ? `Until ${formatLimit(endDate)}` : 'All dates';
  if (!endDate) return `Since ${formatLimit(startDate)}`;
  return startDate === endDate
    ? formatLimit(startDate)
    : `${formatLimit(startDate)} to ${formatLimit(endDate)}`;
}

export function DateFilter({ startDate, endDate, onChange }) {
  const todayDate = useTodayDate();
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = Boolean(startDate || endDate);
  const label = formatRange({ startDate, endDate, todayDate });

  function selectRange(range) {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={isSelected ? label : 'Dates'}
        aria-label={`Filter by date, ${label}`}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title="Filter by date" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <RangeOptions
          initialRange={{ startDate, endDate }}
          todayDate={todayDate}
          onSelect={selectRange}
        />
      </BottomSheet>
    </>
  );
}

function RangeOptions({ initialRange, todayDate, onSelect }) {
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  const isReversed = startDate !== null && endDate !== null && endDate < startDate;

  return (
    <>
      <Row gap="sm" isWrapping>
        <Chip label="All dates" onPress={() => onSelect({ startDate: null, endDate: null })} />
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            onPress={() => onSelect({ startDate: addDays(todayDate, 1 - dayCount), endDate: null })}
          />
        ))}
      </Row>
      <DateField
        label="From"
        placeholder="The first entry"
        value={startDate}
        maximumDate={todayDate}
        onChange={setStartDate}
      />
      <DateField
        label="To"
        placeholder="Today"
        value={endDate}
        maximumDate={todayDate}
        error={isReversed ? 'Choose a date on or after the “From” date.' : undefined}
        onChange={setEndDate}
      />
      <Button
        label="Show these dates"
        isDisabled={isReversed}
        onPress={() => onSelect({ startDate, endDate })}
      />
    </>
  );
}
