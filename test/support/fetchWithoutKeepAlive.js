const nodeFetch = globalThis.fetch;

/**
 * As `fetch`, with a new connection for each request.
 *
 * The Firestore emulator closes the socket after each WebChannel response without sending
 * `Connection: close`, so Node can send the next request on a closing socket. After two such
 * failures in a row, WebChannel waits 5 to 15 s before it retries, and reports no error.
 */
export function fetchWithoutKeepAlive(input, init) {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
}
