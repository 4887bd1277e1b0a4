import { expect, it } from 'vitest';
import { ValidationPipe } from '../validation.pipe.js';

it('refuses a body parameter that declares no schema', () => {
  expect(() => new ValidationPipe().transform({}, { type: 'body' })).toThrow('declares no schema');
});
