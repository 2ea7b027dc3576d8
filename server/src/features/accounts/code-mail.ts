import { createHash } from 'node:crypto';
import { limits, type Language } from '@estate/contract';
import type { Context } from '../../platform/context';
import type { ComposedMail, MailKind } from '../../platform/mail/deliveries';
import { publicUrlOf } from '../../platform/settings';
import { translators } from '../../platform/translation';

interface CodePayload {
  id: string;
  email: string;
  purpose: 'signIn' | 'confirm';
  language: Language;
  digits: number;
  /** The code follows from it, so every try of a mail holds the same code. Without it, nothing is sent. */
  seed?: string;
}

export function codeFrom(seed: string, digits: number): string {
  const number = createHash('sha256').update(seed).digest().readBigUInt64BE();
  return String(number % 10n ** BigInt(digits)).padStart(digits, '0');
}

async function compose(
  { db, now, services }: Context,
  { id, email, purpose, language, digits, seed }: CodePayload,
): Promise<ComposedMail | null> {
  if (!seed) {
    services.log.warn('code not sent, since its allowance is spent');
    return null;
  }
  const row = await db.selectFrom('mailedCodes').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || row.isUsed || row.expiresAt <= now) return null;
  const code = codeFrom(seed, digits);
  const t = translators[language];
  const { host } = new URL(publicUrlOf(services.settings));
  return {
    to: email,
    language,
    subject: t(`mail.code.${purpose}.subject`, { code }),
    paragraphs: [
      t(`mail.code.${purpose}.use`, { host }),
      code,
      row.kind === 'spare'
        ? t('mail.code.spareWarning')
        : t('mail.code.warning', { minutes: limits.mailedCodeMinutes }),
    ],
  };
}

export const codeMail: MailKind<CodePayload> = { kind: 'code', priority: 'code', compose };

/** A code for someone whom no estate has approved. */
export const newcomerCodeMail: MailKind<CodePayload> = {
  kind: 'newcomer_code',
  priority: 'newcomerCode',
  compose,
};
