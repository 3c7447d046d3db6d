import { useDeferredValue, useState, type ReactNode } from 'react';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  // The input updates first; results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <>
      <SearchBar query={query} onChangeQuery={setQuery} />
      <SearchResults query={deferredQuery} />
    </>
  );
}
