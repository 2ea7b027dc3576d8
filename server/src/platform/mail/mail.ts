import { directionOf, type Language } from '@estate/contract';
import escapeHtml from 'escape-html';

/** One mail, in plain words. Residents' text may stand in any of them. */
export interface Mail {
  to: string;
  /** English, unless given. */
  language?: Language;
  subject: string;
  paragraphs: string[];
  /** Opening it must change nothing, since mail scanners open links. */
  link?: MailLink;
  /** Small print that says why it came. */
  reason?: string;
  /** A POST to its address unsubscribes, as RFC 8058 has it. */
  unsubscribe?: MailLink;
}

export interface MailLink {
  label: string;
  url: string;
}

export function asText({ paragraphs, link, reason, unsubscribe }: Mail): string {
  const spell = (each?: MailLink): string | undefined => each && `${each.label}:\n${each.url}`;
  return `${[...paragraphs, spell(link), reason, spell(unsubscribe)].filter(Boolean).join('\n\n')}\n`;
}

const BUTTON_CELL = 'padding:12px 20px;border-radius:12px;background:#5f09fe';
const BUTTON_LABEL = 'color:#fff;font-weight:600;text-decoration:none';
const FOOTNOTE = 'font-size:13px;color:#6c6c7b';

const anchor = ({ url, label }: MailLink, style: string): string =>
  `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`;

/** It is a table cell, since classic Outlook is said to ignore a link's padding. */
const button = (link: MailLink): string =>
  `<table role="presentation" cellspacing="0"><tr><td bgcolor="#5f09fe" style="${BUTTON_CELL}">${anchor(link, BUTTON_LABEL)}</td></tr></table>`;

/** It loads nothing, so no one learns whether it was read. */
export function asHtml({ language = 'en', paragraphs, link, reason, unsubscribe }: Mail): string {
  const body = paragraphs
    .map((text) => `<p dir="auto">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`)
    .join('');
  const smallPrint = reason ? `<p style="${FOOTNOTE}">${escapeHtml(reason)}</p>` : '';
  const wayOut = unsubscribe ? `<p>${anchor(unsubscribe, FOOTNOTE)}</p>` : '';
  return `<div lang="${language}" dir="${directionOf(language)}" style="max-width:560px;font:16px/1.45 system-ui,sans-serif">${body}${link ? button(link) : ''}${smallPrint}${wayOut}</div>`;
}
