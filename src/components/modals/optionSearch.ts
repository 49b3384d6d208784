export interface SearchableOption {
  value: string;
  label: string;
  detail?: string;
  /** Other names that find the option. */
  aliases?: string[];
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
    .toLowerCase();
}

/**
 * Lists first the options whose value or alias is the query, or the selected option while there is no query.
 * A query may also extend a label, so that "Brazilian" finds Brazil.
 */
export function filterOptions(
  options: SearchableOption[],
  text: string,
  selectedValue: string,
): SearchableOption[] {
  const query = normalizeText(text);
  const exactName = query || normalizeText(selectedValue);

  function isExactMatch({ value, aliases = [] }: SearchableOption): boolean {
    return [value, ...aliases].map(normalizeText).includes(exactName);
  }

  function isPartialMatch({ label, aliases = [] }: SearchableOption): boolean {
    const names = [label, ...aliases].map(normalizeText);
    return names.some(name => name.includes(query)) || query.startsWith(names[0]);
  }

  return [
    ...options.filter(isExactMatch),
    ...options.filter(option => !isExactMatch(option) && isPartialMatch(option)),
  ];
}
