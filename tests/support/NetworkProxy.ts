import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

type Fault = 'drop-request' | 'drop-response' | 'html-error';

interface Rule {
  pattern: RegExp;
  fault?: Fault;
  refusal?: { status: number; code: string };
  release?: Promise<void>;
}

/** The network between the app and the test server, on loopback, with faults on demand. */
export class NetworkProxy {
  /** Every request so far, as "POST /api/…". */
  readonly requests: string[] = [];
  url = '';
  private readonly target = new URL(process.env.TEST_SERVER_URL);
  private readonly webSockets = new Set<net.Socket>();
  private rules: Rule[] = [];
  private isReachable = true;
  private allowsWebSockets = true;
  private readonly server = http
    .createServer((request, response) => this.forwardRequest(request, response))
    .on('upgrade', (request, socket) => this.forwardWebSocket(request, socket));

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  stop() {
    this.setReachable(false);
    this.server.close();
  }

  /** The phone stays connected, but the server does not answer. */
  setReachable(isReachable) {
    this.isReachable = isReachable;
    this.setWebSocketsAllowed(isReachable);
    if (!isReachable) {
      this.server.closeAllConnections();
    }
  }

  setWebSocketsAllowed(allowsWebSockets) {
    this.allowsWebSockets = allowsWebSockets;
    if (!allowsWebSockets) {
      this.webSockets.forEach((socket) => socket.destroy());
    }
  }

  /** Applies `fault` to the next request whose "METHOD /path" matches `pattern`. */
  failNextRequest(pattern: RegExp, fault: Fault) {
    this.rules.push({ pattern, fault });
  }

  /** Answers the next matching request with an error in the server's format. */
  refuseNextRequest(pattern: RegExp, status: number, code: string) {
    this.rules.push({ pattern, refusal: { status, code } });
  }

  /** Delays the response to the next matching request until the returned function is called. */
  holdNextResponse(pattern: RegExp) {
    let releaseResponse;
    this.rules.push({ pattern, release: new Promise((resolve) => (releaseResponse = resolve)) });
    return releaseResponse;
  }

  private forwardRequest(request, response) {
    const requestLine = `${request.method} ${request.url}`;
    this.requests.push(requestLine);
    const rule = this.rules.find(({ pattern }) => pattern.test(requestLine));
    this.rules = this.rules.filter((otherRule) => otherRule !== rule);
    if (!this.isReachable || rule?.fault === 'drop-request') {
      response.destroy();
      return;
    }
    if (rule?.refusal) {
      const { status, code } = rule.refusal;
      response.writeHead(status).end(JSON.stringify({ code, message: code, fieldErrors: {} }));
      return;
    }
    if (rule?.fault === 'html-error') {
      response.writeHead(502, { 'Content-Type': 'text/html' }).end('<h1>Bad Gateway</h1>');
      return;
    }
    const options = {
      method: request.method,
      headers: { ...request.headers, connection: 'close' },
    };
    const upstream = http.request(
      `${this.target.origin}${request.url}`,
      options,
      async (upstreamResponse) => {
        await rule?.release;
        if (rule?.fault === 'drop-response') {
          upstreamResponse.resume();
          response.destroy();
        } else {
          upstreamResponse.pipe(
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
          );
        }
      },
    );
    upstream.on('error', () => response.destroy());
    request.on('error', () => upstream.destroy()).pipe(upstream);
  }

  private forwardWebSocket(request, socket) {
    if (!this.allowsWebSockets) {
      socket.destroy();
      return;
    }
    const upstream = net.connect(Number(this.target.port), this.target.hostname);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    this.webSockets.add(socket);
    for (const [source, destination] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
      source.pipe(destination);
    }
  }
}
