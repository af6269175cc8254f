import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its PostgreSQL, so that a test can take the database away or watch its replies. */
export async function startDatabaseRelay(databaseUrl, watchReplies) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAway = false;
  let fatalText;

  const relay = createServer((near) => {
    if (isAway) return near.destroy();
    const far = connect(Number(port || 5432), hostname);
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket) && other.destroy());
    }
    near.on('data', (bytes) => (fatalText && bytes.includes(fatalText) ? near.destroy() : far.write(bytes)));
    watchReplies?.(far);
    far.pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function goAway() {
    isAway = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    goAway,
    /** Open connections stay open and carry nothing more, as after a move to another machine. New ones work. */
    fallSilent: () => sockets.forEach((socket) => socket.unpipe().removeAllListeners('data').resume()),
    /** Cuts each connection as it sends this text. */
    cutAt: (text) => void (fatalText = text),
    comeBack() {
      isAway = false;
      fatalText = undefined;
    },
    close() {
      goAway();
      relay.close();
    },
  };
}
