import { normalizeSearchText } from '../searchText';
import type { Sample, SampleCategory } from './sample';

export interface SampleQuery {
  searchText: string;
  /** Null selects every category. */
  category: SampleCategory | null;
}

export const EMPTY_SAMPLE_QUERY: SampleQuery = { searchText: '', category: null };

/** Returns the samples in `category` that match every search term, in catalog order. */
export function querySamples(samples: readonly Sample[], query: SampleQuery): Sample[] {
  const terms = normalizeSearchText(query.searchText)
    .split(/[\s,.]+/)
    .map((term) => term.replace(/(?<=...)s$/, ''));
  const containsTerms = (text: string) =>
    terms.every((term) => normalizeSearchText(text).includes(term));

  const candidates = samples.filter(
    ({ category }) => query.category === null || category === query.category,
  );
  const matches = candidates.filter((sample) => containsTerms(getSummaryText(sample)));
  if (matches.length > 0) return matches;

  // A description holds synonyms ("couch") but also names other furniture ("over a sofa").
  return candidates.filter((sample) =>
    containsTerms(`${getSummaryText(sample)} ${sample.description}`),
  );
}

function getSummaryText({ name, category, materials }: Sample): string {
  return [name, category, ...materials].join(' ');
}
