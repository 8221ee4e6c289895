import { once } from 'node:events';
import http from 'node:http';

/** Starts a loopback proxy to `targetUrl` that can inject a fault into a later request. */
export async function startFaultProxy(targetUrl) {
  let fault = null;

  const server = http.createServer((request, response) => {
    const { method, url, headers } = request;
    const activeFault = fault?.matches(request) ? fault : null;
    if (activeFault) fault = null;
    if (activeFault?.reply) {
      const { status, headers: replyHeaders, body } = activeFault.reply;
      response.writeHead(status, replyHeaders).end(body);
      return;
    }
    const upstreamRequest = http.request(targetUrl + url, { method, headers }, (upstream) => {
      if (activeFault) upstream.resume().on('end', () => response.destroy());
      else upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers));
    });
    request.pipe(upstreamRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    /** The next request with `method` reaches the target, but its response is lost. */
    dropNextResponse(method) {
      fault = { matches: (request) => request.method === method };
    },
    /** The next request receives `reply` and does not reach the target. */
    replaceNextResponse(reply) {
      fault = { matches: () => true, reply };
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
