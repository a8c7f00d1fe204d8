/** An expected "no". Fastify answers with its status, message and headers. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers?: Record<string, string>,
  ) {
    super(message);
  }
}

export function storeUnavailable(): Refusal {
  return new Refusal(503, 'Store unavailable, try later');
}
