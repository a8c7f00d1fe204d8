import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

/** `down` cuts every connection. `hung` keeps them open and lets nothing through. */
type RelayState = 'up' | 'down' | 'hung';

export interface DatabaseRelay {
  url: string;
  become(state: RelayState): void;
  close(): void;
}

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const sockets = new Set<Socket>();
  let state: RelayState = 'up';

  function keep(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function become(next: RelayState): void {
    state = next;
    for (const socket of sockets) {
      if (state === 'hung') socket.unpipe();
      else socket.destroy();
    }
  }

  const relay = createServer((socket) => {
    keep(socket);
    if (state === 'down') socket.destroy();
    if (state === 'up') socket.pipe(keep(connectTo(databaseUrl))).pipe(socket);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((relay.address() as AddressInfo).port));
  return {
    url: url.href,
    become,
    close() {
      become('down');
      relay.close();
    },
  };
}

function connectTo(databaseUrl: string): Socket {
  const { host, port } = new Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}
