import type { FastifyError, FastifyInstance } from 'fastify';

export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const CODES: Record<number, string> = {
  413: 'too_large',
  415: 'wrong_content_type',
  429: 'too_many_requests',
};

function refusalFor(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode, CODES[statusCode] ?? 'bad_request', message);
}

const FAULT = new Refusal(500, 'server_fault', 'The server had a problem. Try again later.');

/** Gives every error the same body, and keeps the details of our own faults in the log. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal) request.log.error(error);
    // Otherwise the rest of a refused upload would be read before the connection is free again.
    if (!request.raw.complete) reply.header('connection', 'close');
    const { statusCode, code, message } = refusal ?? FAULT;
    return reply.status(statusCode).send({ code, message });
  });
}
