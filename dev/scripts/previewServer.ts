import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { expo } from './expo';

export const PREVIEW_FOLDER = '.build/preview';

export function buildPreview(output: 'inherit' | 'ignore' = 'inherit'): void {
  expo(['export', '--platform', 'web', '--output-dir', PREVIEW_FOLDER], output);
}

/** Port 0 takes any free one. With `settings`, the bare address leads to them. */
export async function servePreview(
  port = 0,
  settings?: string,
): Promise<{ url: string; close: () => void }> {
  const serveFile = sirv(PREVIEW_FOLDER, { dev: true });
  const server = createServer((request, response) => {
    if (settings && request.url === '/')
      response.writeHead(302, { location: `/?${settings}` }).end();
    else serveFile(request, response);
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
