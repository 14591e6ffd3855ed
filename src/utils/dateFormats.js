import { formatDate } from '@dosewave/domain';

/** '3 February 2027'. */
export const formatLongDate = (date) => formatDate(date, 'D MMMM YYYY');

/** '3 Feb 2027'. */
export const formatShortDate = (date) => formatDate(date, 'D MMM YYYY');
