import { createContext, useContext } from 'react';

import type { Catalogue } from '@/src/catalogue/catalogue';
import type { UserData } from '@/src/store/userData';

/** What every screen reads: the songs, and what the person has stored. */
export interface Library {
  readonly catalogue: Catalogue;
  readonly userData: UserData;
}

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryContext above it');
  return library;
}
