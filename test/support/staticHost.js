import {once} from 'node:events';
import {createServer} from 'node:http';
import sirv from 'sirv';

/** A plain static host on a free port of this machine. */
export async function serveFolder(folder) {
  const server = createServer(sirv(folder, {etag: true})).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
