import { SmsRejectedError, type SmsGateway } from './smsGateway.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
/** Other statuses, such as 401 for a wrong token, say nothing about the message itself. */
const REJECTION_STATUSES = [400, 422];

interface HttpSmsGatewayOptions {
  url: string;
  token?: string;
  timeoutMs?: number;
}

/** Posts each message as JSON to `url`. */
export function createHttpSmsGateway({
  url,
  token,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpSmsGatewayOptions): SmsGateway {
  return {
    async send({ id, to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Idempotency-Key': id,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ id, to, text }),
        // Following a redirect can turn the POST into a GET whose 200 would count as sent.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (response.ok) {
        return;
      }
      const errorMessage = `SMS gateway answered ${response.status} for message ${id}`;
      throw REJECTION_STATUSES.includes(response.status)
        ? new SmsRejectedError(errorMessage)
        : new Error(errorMessage);
    },
  };
}
