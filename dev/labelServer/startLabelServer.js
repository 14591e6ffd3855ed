import { once } from 'node:events';
import http from 'node:http';
import { MINUTE_MS } from '@dosewave/domain';
import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { createErrorResponse, queryRecords } from './queryRecords.js';

const MAX_REQUESTS_PER_MINUTE = 240;

/** Returns a function that counts a request, and returns a 429 response if it is over the limit. */
function createRateLimiter() {
  let requestTimes = [];
  return () => {
    const now = Date.now();
    requestTimes = requestTimes.filter((at) => now - at < MINUTE_MS);
    if (requestTimes.length < MAX_REQUESTS_PER_MINUTE) {
      requestTimes.push(now);
      return null;
    }
    const headers = { 'retry-after': Math.ceil((requestTimes[0] + MINUTE_MS - now) / 1000) };
    return { ...createErrorResponse(429, 'OVER_RATE_LIMIT', 'Rate limit exceeded'), headers };
  };
}

/**
 * Serves label and NDC `records` on loopback as openFDA does, until `signal` aborts, and returns
 * its `baseUrl`. To inject a fault, `intercept(url, request)` returns `{ status, headers, body }`.
 */
export async function startLabelServer({ records, port, signal, intercept = () => null }) {
  const checkRateLimit = createRateLimiter();
  const recordsByPath = new Map([
    ['/drug/label.json', records.filter((record) => 'set_id' in record)],
    ['/drug/ndc.json', records.filter((record) => 'product_ndc' in record)],
  ]);

  const server = http.createServer((request, response) => {
    const url = new URL(`http://${LOOPBACK_HOST}:${request.socket.localPort}${request.url}`);
    const { status, headers, body } =
      intercept(url, request) ??
      checkRateLimit() ??
      queryRecords(recordsByPath.get(url.pathname) ?? [], url);
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen({ host: LOOPBACK_HOST, port, signal }), 'listening');
  signal.addEventListener('abort', () => server.closeAllConnections());
  return { baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}` };
}
