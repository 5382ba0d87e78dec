import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Airplane mode for a browser opened with `contextOptions`. Chromium's own offline mode may leave an
 * open WebSocket working, so all traffic also passes a proxy that leads only to the test server.
 */
export async function startNetworkSwitch(server) {
  const target = { host: '127.0.0.1', port: server.settings.port };
  const sockets = new Set();
  let isOff = false;

  const proxy = http.createServer((request, response) => {
    const { method, headers, url } = request;
    if (!url.startsWith(`${server.url}/`)) return response.destroy();
    const onward = http.request({ ...target, method, headers, path: url.slice(server.url.length) });
    onward.on('response', (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    response.on('close', () => onward.destroy());
    request.pipe(onward).on('error', () => response.destroy());
  });
  proxy.on('connect', ({ url }, near) => {
    if (`http://${url}` !== server.url) return near.destroy();
    near.write('HTTP/1.1 200 OK\r\n\r\n');
    pipeline(near, net.connect(target), near, () => {});
  });
  proxy.on('connection', (socket) => (isOff ? socket.destroy() : sockets.add(socket)));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isOff = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    contextOptions: { proxy: { server: `http://127.0.0.1:${proxy.address().port}` } },
    turnOff(page) {
      cut();
      return page.context().setOffline(true);
    },
    turnOn(page) {
      isOff = false;
      return page.context().setOffline(false);
    },
    stop() {
      cut();
      proxy.close();
    },
  };
}
