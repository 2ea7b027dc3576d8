import { publicUrlOf, type Settings } from '../settings';
import type { Mail } from './mail';

/** `refused` is final. `mail` concerns this one mail and may pass, and `server` would stop any mail. */
export type MailFault = 'refused' | 'mail' | 'server';

/** Why a mail did not go. Its message holds codes only, since a server's own words may quote the address. */
export class MailFailure extends Error {
  constructor(
    message: string,
    readonly fault: MailFault,
    /** The server fell silent after it had the text, and may have taken it. */
    readonly mayHaveArrived: boolean,
  ) {
    super(message);
  }
}

export interface MailTransport {
  /** A retry has the same `id`, so that a mailbox can tell a repeat. It throws `MailFailure`. */
  send(mail: Mail, id: string): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<void>;
}

const DEMO_MAILS_KEPT = 50;

/** The demo sends nothing, and keeps its latest mails to show. */
export class DemoMailbox implements MailTransport {
  readonly mails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
    this.mails.splice(DEMO_MAILS_KEPT);
  }

  async verify(): Promise<void> {}
}

/** Undefined where the estate has no mail. */
export async function openMailTransport(settings: Settings): Promise<MailTransport | undefined> {
  const { mail, mode } = settings;
  if (mail) return (await import('./smtp')).smtpTransport(mail, publicUrlOf(settings));
  return mode === 'demo' ? new DemoMailbox() : undefined;
}
