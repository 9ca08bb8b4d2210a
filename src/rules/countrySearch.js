const MAX_RESULTS = 5;

function normalizeName(name) {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Ignores case and accents. Names that start with `text` come first. */
export function searchCountries(countries, text) {
  const query = normalizeName(text);
  if (query === '') {
    return [];
  }
  return countries
    .map(country => ({
      country,
      matchIndex: normalizeName(country.name).indexOf(query),
    }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((left, right) => left.matchIndex - right.matchIndex)
    .slice(0, MAX_RESULTS)
    .map(({ country }) => country);
}
