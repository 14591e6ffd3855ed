import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { ImportError } from './ImportError.js';
import { requestOpenFda } from './requestOpenFda.js';

/** Labels in one step. A prescription label averages over 100 kB, and openFDA sends all of it. */
export const LABEL_PAGE_SIZE = 50;

/** openFDA's maximum. */
const MAX_PAGE_SIZE = 1000;

const EMPTY_PAGE = { records: [], totalCount: 0, nextCursor: null };

const resultsSchema = z.object({
  meta: z.object({ results: z.object({ total: z.int() }) }),
  results: z.array(z.looseObject({})),
});
const noMatchSchema = z.object({ error: z.object({ code: z.literal('NOT_FOUND') }) });

function parseBody(schema, { status, text }) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ImportError('invalidResponse', { httpStatus: status });
  }
}

/** Only the cursor is taken from the link, so that the key goes to no host but the configured one. */
function getNextCursor(headers) {
  const nextUrl = headers.get('link')?.match(/<([^>]+)>;\s*rel="next"/i)?.[1];
  return nextUrl ? new URL(nextUrl).searchParams.get('search_after') : null;
}

/** A space between terms means OR. */
function createAnyOfSearch(field, values) {
  return values.map((value) => `${field}:"${value}"`).join(' ');
}

const formatCompactDate = (date) => date.replaceAll('-', '');

/**
 * Returns the adapter for openFDA's label and NDC endpoints. `getConfig` returns `{ baseUrl,
 * apiKey }`; it is called for each request, because a secret has no value while functions load.
 */
export function createLabelSource(getConfig, { sleep = setTimeout } = {}) {
  async function fetchPage(endpoint, parameters, cursor) {
    const { baseUrl, apiKey } = getConfig();
    const url = new URL(`/drug/${endpoint}.json`, baseUrl);
    url.search = new URLSearchParams({ ...parameters, ...(cursor && { search_after: cursor }) });

    const response = await requestOpenFda({ url, apiKey, sleep });
    if (response.status === 404) {
      parseBody(noMatchSchema, response);
      return EMPTY_PAGE;
    }
    const { meta, results } = parseBody(resultsSchema, response);
    const nextCursor = getNextCursor(response.headers);
    return { records: results, totalCount: meta.results.total, nextCursor };
  }

  async function fetchMatches(endpoint, field, values) {
    if (values.length === 0) return [];
    const parameters = { search: createAnyOfSearch(field, values), limit: MAX_PAGE_SIZE };
    const records = [];
    let cursor = null;
    do {
      const page = await fetchPage(endpoint, parameters, cursor);
      records.push(...page.records);
      cursor = page.nextCursor;
    } while (cursor);
    return records;
  }

  return {
    /** Returns the current label record of each set id that openFDA has. */
    getLabels: (setIds) => fetchMatches('label', 'set_id', setIds),

    /** Returns the NDC records of the products that the labels describe. */
    getProducts: (setIds) => fetchMatches('ndc', 'openfda.spl_set_id.exact', setIds),

    /** Returns `{ records, totalCount, nextCursor }`: a page of the labels of a date range. */
    listLabels({ startDate, endDate, cursor }) {
      const search = `effective_time:[${formatCompactDate(startDate)} TO ${formatCompactDate(endDate)}]`;
      const parameters = { search, sort: 'effective_time:desc', limit: LABEL_PAGE_SIZE };
      return fetchPage('label', parameters, cursor);
    },
  };
}
