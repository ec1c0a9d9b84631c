/** On a phone the catalogue is part of the bundle. */
export const readStored = async (): Promise<unknown> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw at start-up, where no Retry can be offered
  require('@/assets/web/catalogue.json');
