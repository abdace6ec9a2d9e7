// Serves the web export of the dev entry point. `expo serve` answers deep links with 404.
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dev/dist');

createServer(async (request, response) => {
  const { pathname } = new URL(`http://localhost${request.url}`);
  const filePath = path.extname(pathname) === '' ? 'index.html' : pathname;
  try {
    response.end(await readFile(path.join(EXPORT_DIRECTORY, filePath)));
  } catch {
    response.writeHead(404).end();
  }
}).listen(Number(process.env.PORT), 'localhost');
