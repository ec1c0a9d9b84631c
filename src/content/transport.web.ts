import type { Transport } from './source';

/** A Cache-Control header of our own would need a CORS preflight, which static hosts refuse. */
export const transport: Transport = {
  uncached: { cache: 'no-store' },
  isSureToSkipCache: true,
  reportsEveryCutOff: true,
};
