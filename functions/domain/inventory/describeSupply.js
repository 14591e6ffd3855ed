import { formatUnitCount } from '../input/index.js';
import { addDays, formatDate } from '../time/index.js';

/** A date further away than this is written with its year. */
const NEAR_DAY_COUNT = 180;

const FORECASTS_BY_OUTLOOK = {
  unknown: 'Older doses have to be downloaded first',
  unused: 'Not in use at the moment',
  coversPlan: 'Enough to finish the plan',
  overOneYear: 'Lasts more than a year',
};

function describeForecast({ outlook, remainingUnitCount, runOutDate, remainingDayCount }) {
  if (runOutDate === null) return FORECASTS_BY_OUTLOOK[outlook];
  if (remainingUnitCount === 0) return 'Get a refill before the next dose';

  const template = remainingDayCount > NEAR_DAY_COUNT ? 'D MMMM YYYY' : 'D MMMM';
  if (outlook === 'estimated') {
    return remainingDayCount === 0
      ? 'May run out today'
      : `May last until about ${formatDate(runOutDate, template)}`;
  }
  if (remainingDayCount === 0) return 'Not enough for today';
  if (remainingDayCount === 1) return 'Not enough for tomorrow';
  return `Lasts through ${formatDate(addDays(runOutDate, -1), template)}`;
}

function describeAmount({ drug, remainingUnitCount: unitCount }) {
  if (unitCount === null) return 'Count not available';
  return unitCount === 0 ? 'None left' : `${formatUnitCount({ drug, unitCount })} left`;
}

/** Returns `{ amount: '9.5 tablets left', forecast: 'Lasts through 10 February' }`. */
export function describeSupply(supply) {
  return { amount: describeAmount(supply), forecast: describeForecast(supply) };
}
