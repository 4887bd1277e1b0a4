import fc from 'fast-check';

import { categoryNameSchema } from '../category/category';
import { modelNameSchema, modelNotesSchema } from '../model/model';
import { planNameSchema, roomLabelSchema } from '../roomPlan/roomPlan';
import { storableTextSchema } from '../storableText';

it.each([
  ['model name', modelNameSchema],
  ['model note', modelNotesSchema],
  ['category name', categoryNameSchema],
  ['plan name', planNameSchema],
  ['room name', roomLabelSchema.shape.name],
])('drops half an emoji from the end of a %s', (_field, schema) => {
  expect(schema.parse('Den 🛋🪑'.slice(0, -1))).toBe('Den 🛋');
});

it('accepts a name of emoji up to the length limit', () => {
  expect(modelNameSchema.parse('🪑'.repeat(60))).toBe('🪑'.repeat(60));
});

it('returns text that the server can store for any input', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', '\0', '\ud83e', '\ude91') });
  fc.assert(
    fc.property(texts, (text) => {
      const storedText = storableTextSchema.parse(text);
      return storedText.isWellFormed() && !storedText.includes('\0');
    }),
    { seed: 1 },
  );
});
