import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../dev/emulatorConfig.js';

/**
 * Sends a JSON request to an emulator with the `owner` token, which bypasses the security rules.
 * It uses node:http because jest-expo's presets replace the global `fetch`.
 */
export async function requestEmulator({ port, method = 'GET', path, body }) {
  const request = http.request({
    host: LOOPBACK_HOST,
    port,
    method,
    path,
    agent: false,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
  });
  request.end(body && JSON.stringify(body));
  const [response] = await once(request, 'response');
  const responseText = await text(response);
  if (response.statusCode >= 400) {
    throw new Error(`${method} ${path} returned ${response.statusCode}: ${responseText}`);
  }
  return JSON.parse(responseText);
}
