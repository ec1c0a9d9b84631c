import type { readStored as readStoredOnPhone } from './readStored';

/** A browser parses JSON faster than script, and fetches this file alongside the app's code. */
export const readStored = (async () => {
  const response = await fetch(`${process.env.EXPO_BASE_URL ?? ''}/catalogue.json`);
  if (!response.ok) throw new Error(`catalogue.json: HTTP ${response.status}`);
  return response.json();
}) satisfies typeof readStoredOnPhone;
