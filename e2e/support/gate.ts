import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';

/**
 * A proxy in front of the server that can cut the API and the socket and still serve the app's code, which a
 * phone has anyway. Playwright's own routing would turn off the browser's cache, and with it the photos.
 */
export async function gateBefore(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const tunnels = new Set();
  let isCut = false;
  let losesReply = () => false;

  const proxy = createServer((incoming, reply) => {
    const { method, url: path, headers } = incoming;
    if (isCut && path.startsWith('/api')) return reply.writeHead(502).end('Bad Gateway');
    const onward = request({ host, port, method, path, headers }, (answer) => {
      if (losesReply(`${method} ${path}`))
        return void answer.resume().on('end', () => reply.writeHead(504).end('Gateway Timeout'));
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
    });
    incoming.pipe(onward.on('error', () => reply.destroy()));
  });

  proxy.on('upgrade', (incoming, socket) => {
    socket.on('error', () => socket.destroy());
    if (isCut) return socket.destroy();
    const upstream = connect(Number(port), host).on('error', () => socket.destroy());
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    tunnels.add(socket.on('close', () => upstream.destroy()));
    socket.pipe(upstream).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const gate = {
    url: `http://localhost:${proxy.address().port}`,
    cut() {
      isCut = true;
      for (const socket of tunnels) socket.destroy();
    },
    restore: () => (isCut = false),

    /** The server gets the next such requests and acts on them, but its answers never arrive. */
    loseReplies(line, times = 1) {
      losesReply = (seen) => seen === line && times-- > 0;
    },

    close() {
      gate.cut();
      proxy.close().closeAllConnections();
    },
  };
  return gate;
}
