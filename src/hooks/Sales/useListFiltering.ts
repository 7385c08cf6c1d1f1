import { useState } from 'react';

import { useDebouncedValue } from '../Common/useDebouncedValue';

export interface ListFiltering {
  searchText: string;
  /** `searchText` once typing pauses. */
  query: string;
  filterIndex: number;
  isFiltered: boolean;
  setSearchText: (text: string) => void;
  setFilterIndex: (index: number) => void;
}

export function useListFiltering(): ListFiltering {
  const [searchText, setSearchText] = useState('');
  const [filterIndex, setFilterIndex] = useState(0);
  const query = useDebouncedValue(searchText.trim());
  return {
    searchText,
    query,
    filterIndex,
    isFiltered: query !== '' || filterIndex > 0,
    setSearchText,
    setFilterIndex,
  };
}
