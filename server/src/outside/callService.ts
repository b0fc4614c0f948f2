// Somebody is usually waiting for the reply, and fetch by itself waits for five minutes.
const SERVICE_TIMEOUT_MS = 10_000;

/** An outside service answered with a status other than 2xx. */
export class ServiceRefusal extends Error {
  readonly responseCode: number;
  readonly body: string;

  constructor(responseCode: number, body: string) {
    super(`The service answered ${responseCode}.`);
    this.responseCode = responseCode;
    this.body = body;
  }
}

/** Gives the reply's JSON, or null for an empty reply. */
export async function callService(url: string, request: RequestInit): Promise<unknown> {
  const response = await fetch(url, {
    ...request,
    signal: AbortSignal.timeout(SERVICE_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new ServiceRefusal(response.status, body);
  return body === '' ? null : JSON.parse(body);
}
