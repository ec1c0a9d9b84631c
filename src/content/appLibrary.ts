import { createCache } from './cache';
import { createFetchSource } from './fetchSource';
import { fileStore } from './fileStore';
import { contentHost } from './host';
import { createLibrary } from './library';
import { network } from './network';
import { transport } from './transport';

export const library = createLibrary(
  createFetchSource({ host: contentHost(), network, transport }),
  createCache(fileStore),
);
