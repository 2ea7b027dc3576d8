export const services = {
  parkingHint: 'Lend your spot, or borrow one',
} as const;
