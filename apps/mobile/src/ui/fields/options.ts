import { foldForSearch } from '@timekeeping/contract';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, such as a person's e-mail address. */
  detail?: string;
  /** Found by a search, but not shown. */
  keywords?: string;
}

/** Finds the options that hold every word typed, whatever the case and accents. */
export function searchOptions<Value>(options: readonly Option<Value>[]) {
  let texts: string[] | undefined;
  return (search: string): readonly Option<Value>[] => {
    const words = foldForSearch(search).split(/\s+/).filter(Boolean);
    if (words.length === 0) return options;
    texts ??= options.map(({ label, detail, keywords }) => foldForSearch([label, detail, keywords].join(' ')));
    return options.filter((_, index) => words.every((word) => texts?.[index]?.includes(word)));
  };
}
