import { useEffect, useRef, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';

/** The text to search for, which trails the text being typed. Emptying it takes effect at once. */
export function useSearchQuery() {
  const [query, setQuery] = useState('');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function type(text: string) {
    clearTimeout(timer.current);
    const trimmed = text.trim();
    if (trimmed === '') setQuery('');
    else timer.current = setTimeout(() => setQuery(trimmed), SEARCH_DEBOUNCE_MS);
  }
  return { query, type };
}
