import {
  SmsRejectedError,
  type OutboundSms,
  type SmsGateway,
} from '../src/adapters/smsGateway.ts';

export class FakeSmsGateway implements SmsGateway {
  readonly sentMessages: OutboundSms[] = [];
  readonly rejectedNumbers = new Set<string>();
  isAvailable = true;

  async send(sms: OutboundSms): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('FakeSmsGateway.isAvailable is false');
    }
    if (this.rejectedNumbers.has(sms.to)) {
      throw new SmsRejectedError(
        `${sms.to} is in FakeSmsGateway.rejectedNumbers`,
      );
    }
    this.sentMessages.push(sms);
  }
}
