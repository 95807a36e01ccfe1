import { AxiosError } from 'axios';

export class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

export const TIMEOUT_REPLY = Symbol('timeout');

export function createErrorReply(status, code, message = code, extraFields = {}) {
  return new ErrorReply(status, { code, message, fieldErrors: {}, details: {}, ...extraFields });
}

/**
 * An axios adapter that answers from `replies`, keyed like 'GET /me'.
 *
 * A reply is a response body, an `ErrorReply`, `TIMEOUT_REPLY`, or a function of the request that
 * returns one of them. A route without a reply answers 404.
 */
export class FakeHttpServer {
  readonly requests = [];

  constructor(readonly replies = {}) {}

  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: { ...config.headers } };
    this.requests.push(request);

    const handler =
      route in this.replies ? this.replies[route] : createErrorReply(404, 'not_found');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply === TIMEOUT_REPLY) throw new AxiosError('Timeout', 'ETIMEDOUT', config);
    if (reply instanceof ErrorReply) {
      const response = { status: reply.status, data: reply.body, headers: {}, config };
      throw new AxiosError('Request failed', 'ERR_BAD_REQUEST', config, null, response);
    }
    return { status: 200, data: reply, headers: {}, config };
  };
}
