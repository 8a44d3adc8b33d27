export interface OutboundSms {
  /** Idempotency key: the same in every attempt to send one message. */
  id: string;
  /** E.164. */
  to: string;
  text: string;
}

/** The gateway will never accept this message, for example because `to` is a landline. */
export class SmsRejectedError extends Error {
  override readonly name = 'SmsRejectedError';
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted `sms`. Any error but `SmsRejectedError` is retried. */
  send(sms: OutboundSms): Promise<void>;
}
