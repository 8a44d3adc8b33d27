import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** Index in `FakeSmtpServer.mails`. */
  id: number;
  to: string;
  message: ParsedMail;
}

/** An SMTP server on the loopback interface that keeps every mail in memory and relays none. */
export class FakeSmtpServer {
  readonly mails: ReceivedMail[] = [];

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(message => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        this.mails.push({ id: this.mails.length, to, message });
        callback();
      }, callback);
    },
  });

  /** Returns the listening port, which the system selects when `port` is 0. */
  async start(port: number): Promise<number> {
    this.server.on('error', error => console.error(`SMTP: ${error.message}`));
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }
}
