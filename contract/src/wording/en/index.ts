import { enInApp } from './app';
import { mail } from './mail';

/** The app loads its English before the first post, so it leaves out what only the server says. */
export const en = { ...enInApp, mail } as const;
