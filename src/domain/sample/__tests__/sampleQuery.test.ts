import { createSample } from '../../../../dev/factories/sample';
import { querySamples, type SampleQuery } from '../sampleQuery';

const SAMPLES = [
  createSample({
    id: 'sofa',
    name: 'Halden',
    category: 'sofas',
    materials: ['Bouclé', 'Oak'],
    description: 'A couch.',
  }),
  createSample({
    id: 'lamp',
    name: 'Arc lamp',
    category: 'lighting',
    materials: ['Brass'],
    description: 'Over a sofa.',
  }),
  createSample({ id: 'chair', name: 'Wren', category: 'chairs', materials: ['Oak'] }),
];

function queryIds(query: Partial<SampleQuery>) {
  return querySamples(SAMPLES, { searchText: '', category: null, ...query }).map(({ id }) => id);
}

it('returns every sample for blank search text', () => {
  expect(queryIds({ searchText: '  ' })).toEqual(['sofa', 'lamp', 'chair']);
});

it('combines the category with the search text', () => {
  expect(queryIds({ searchText: 'oak', category: 'chairs' })).toEqual(['chair']);
});

it('requires every term, in any order', () => {
  expect(queryIds({ searchText: 'chair, oak' })).toEqual(['chair']);
});

it('ignores case and diacritics', () => {
  expect(queryIds({ searchText: 'BOUCLE' })).toEqual(['sofa']);
});

it('matches a plural term to a singular name', () => {
  expect(queryIds({ searchText: 'lamps' })).toEqual(['lamp']);
});

it('ignores descriptions when a name, category or material matches', () => {
  expect(queryIds({ searchText: 'sofa' })).toEqual(['sofa']);
});

it('searches descriptions when nothing else matches', () => {
  expect(queryIds({ searchText: 'couch' })).toEqual(['sofa']);
});

it('treats regular expression syntax as text', () => {
  expect(queryIds({ searchText: '(oak*' })).toEqual([]);
});
