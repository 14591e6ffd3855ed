import { getFieldValues, parseSearch } from './parseSearch.js';

const PARAMETER_NAMES = ['api_key', 'limit', 'search', 'search_after', 'skip', 'sort'];
const MAX_LIMIT = 1000;
const MAX_SKIP = 25_000;

export function createErrorResponse(status, code, message) {
  return { status, body: { error: { code, message } } };
}

function findParameterError({ parameters, limit, skip }) {
  const unknownName = Object.keys(parameters).find((name) => !PARAMETER_NAMES.includes(name));
  if (unknownName) return `Invalid parameter: ${unknownName}`;
  if (!(limit >= 1 && limit <= MAX_LIMIT)) return `limit must be between 1 and ${MAX_LIMIT}`;
  if (!(skip >= 0 && skip <= MAX_SKIP)) return `skip must be between 0 and ${MAX_SKIP}`;
  if (skip > 0 && parameters.search_after) return 'skip is not supported with search_after';
  return /[^ -~]/.test(parameters.search ?? '') ? 'search must be ASCII text' : null;
}

function sortRecords(records, sort) {
  if (!sort) return records;
  const [field, direction] = sort.split(':');
  const getKey = (record) => getFieldValues(record, field)[0] ?? '';
  const sign = direction === 'desc' ? -1 : 1;
  return records.toSorted((first, second) => sign * getKey(first).localeCompare(getKey(second)));
}

/** As on openFDA, the link omits the key, and a full last page links to a 404. */
function createLinkHeader({ url, skip, limit, endIndex, pageLength, total }) {
  const hasLink = skip > 0 ? endIndex < total : pageLength === limit && pageLength < total;
  if (!hasLink) return {};
  const nextUrl = new URL(url);
  nextUrl.searchParams.delete('api_key');
  if (skip > 0) nextUrl.searchParams.set('skip', endIndex);
  else nextUrl.searchParams.set('search_after', `0=${endIndex}`);
  return { link: `<${nextUrl}>; rel="next"` };
}

/** Returns openFDA's response, `{ status, headers, body }`, to the query in `url` on `records`. */
export function queryRecords(records, url) {
  const parameters = Object.fromEntries(url.searchParams);
  const limit = Number(parameters.limit ?? 1);
  const skip = Number(parameters.skip ?? 0);
  const parameterError = findParameterError({ parameters, limit, skip });
  if (parameterError) return createErrorResponse(400, 'BAD_REQUEST', parameterError);

  let matches;
  try {
    matches = sortRecords(records.filter(parseSearch(parameters.search ?? '')), parameters.sort);
  } catch {
    return createErrorResponse(500, 'SERVER_ERROR', 'Check your request and try again');
  }

  const startIndex = Number(parameters.search_after?.split('=')[1] ?? skip);
  const endIndex = startIndex + limit;
  const results = matches.slice(startIndex, endIndex);
  if (results.length === 0) return createErrorResponse(404, 'NOT_FOUND', 'No matches found!');

  const total = matches.length;
  return {
    status: 200,
    headers: createLinkHeader({ url, skip, limit, endIndex, pageLength: results.length, total }),
    body: { meta: { results: { skip, limit, total } }, results },
  };
}
