import { once } from 'node:events';
import http from 'node:http';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorConfig.js';
import { renderPanel } from './renderPanel.js';

const OOB_CODES_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

/** Serves the logins, Auth links and `messages` at `/`, and `messages` as JSON at `/mail`. */
export async function startPanel({ host, messages, signal }) {
  async function handleRequest(request, response) {
    if (request.url === '/mail') {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(messages));
      return;
    }
    const { oobCodes } = await (await fetch(OOB_CODES_URL)).json();
    response.setHeader('content-type', 'text/html').end(renderPanel({ oobCodes, messages }));
  }

  const server = http.createServer((request, response) => {
    handleRequest(request, response).catch(() => {
      response.writeHead(503).end('The Auth emulator is not ready.');
    });
  });
  await once(server.listen({ host, port: PORTS.panel, signal }), 'listening');
  signal.addEventListener('abort', () => server.closeAllConnections());
}
