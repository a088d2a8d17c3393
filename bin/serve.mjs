// Serves the browser build. An installed package runs this as it is, so it uses only built-ins.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join, sep } from 'node:path';

const LOOPBACK = '127.0.0.1';
/** @type {Record<string, string>} */
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json',
  '.txt': 'text/plain; charset=utf-8',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
  '.wav': 'audio/wav',
};
/** Metro puts a hash of a file's content in its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/**
 * The file that a request asks for. A path with no extension is one of the app's routes.
 * @param {string} folder
 * @param {string} url
 */
function fileFor(folder, url) {
  const path = decodeURIComponent(url.replace(/\?.*/, ''));
  const file = join(folder, extname(path) ? path : 'index.html');
  if (!file.startsWith(join(folder, sep))) throw new Error('Outside the folder');
  return file;
}

/**
 * @param {string} folder An absolute path.
 * @param {number} port With 0, any free one.
 * @returns {Promise<{ url: string, close: () => void }>}
 */
export async function serve(folder, port) {
  const server = createServer(async (request, response) => {
    try {
      const file = fileFor(folder, request.url ?? '/');
      const body = await readFile(file);
      response.writeHead(200, {
        'Content-Type': CONTENT_TYPES[extname(file)] ?? 'application/octet-stream',
        'Content-Length': body.length,
        'Cache-Control': HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      });
      response.end(body);
    } catch {
      response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
    }
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return {
    url: `http://${LOOPBACK}:${address.port}`,
    close: () => server.close().closeAllConnections(),
  };
}
