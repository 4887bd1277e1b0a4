import { createCategory, createModel } from '../../../../dev/factories/model';
import { queryModels } from '../modelQuery';

const category = createCategory({ name: 'Seating' });
const models = [
  createModel({
    id: 'a',
    name: 'Table 10',
    createdAt: '2027-01-02T00:00:00Z',
    notes: 'Walnut top',
  }),
  createModel({
    id: 'b',
    name: 'café stool',
    createdAt: '2027-01-01T00:00:00Z',
    categoryId: category.id,
  }),
  createModel({ id: 'c', name: 'Table 2', createdAt: '2027-01-03T00:00:00Z' }),
];

function queryIds(query) {
  const fullQuery = { searchText: '', categoryId: null, sortOrder: 'newest', ...query };
  return queryModels(models, new Map([[category.id, category]]), fullQuery).map(({ id }) => id);
}

it.each([
  ['newest', ['c', 'a', 'b']],
  ['oldest', ['b', 'a', 'c']],
  ['name', ['b', 'c', 'a']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(queryIds({ sortOrder })).toEqual(expectedIds);
});

it.each([
  [' CAFE ', ['b']],
  ['walnut table', ['a']],
  ['seating', ['b']],
])('finds "%s" in names, notes and category names', (searchText, expectedIds) => {
  expect(queryIds({ searchText })).toEqual(expectedIds);
});

it('filters by category', () => {
  expect(queryIds({ categoryId: category.id })).toEqual(['b']);
});
