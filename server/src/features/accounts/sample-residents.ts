import type { SampleResident } from '@estate/contract';

/** Those whom the demo's sign-in screen offers. All are invented. */
export const sampleResidents = {
  admin: { part: 'admin', idToken: 'sample-admin', displayName: 'Marta Lis' },
  lender: { part: 'lender', idToken: 'sample-lender', displayName: 'Anna Kowal' },
  borrower: { part: 'borrower', idToken: 'sample-borrower', displayName: 'Jiří Novák' },
  newcomer: { part: 'newcomer', idToken: 'sample-newcomer', displayName: 'Noor Haddad' },
} satisfies Record<SampleResident['part'], SampleResident>;

/** The name under which `meta` holds the sample estate's id. */
export const SAMPLE_ESTATE = 'sampleEstate';
