/** @jest-environment node */
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkSources } from '../checkSources';

const SWIFT_MODULE = 'ios/Ar/SpatialArModule.swift';
const KOTLIN_DIRECTORY = 'android/src/main/java/app/roomwright/spatial';
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/SpatialArModule.kt`;

let modulesDirectory: string;

beforeEach(() => {
  modulesDirectory = mkdtempSync(path.join(tmpdir(), 'roomwright-modules-'));
  cpSync('modules/spatial', path.join(modulesDirectory, 'spatial'), { recursive: true });
});

afterEach(() => {
  rmSync(modulesDirectory, { recursive: true });
});

it('accepts the unmodified module', () => {
  expect(checkSources(modulesDirectory).failures).toEqual([]);
});

it.each([
  [
    'a renamed Swift prop',
    SWIFT_MODULE,
    '"entities"',
    '"items"',
    'SpatialArViewProps.entities has no native definition',
  ],
  [
    'a renamed Kotlin event',
    KOTLIN_MODULE,
    '"onEntityLoad"',
    '"onLoad"',
    '"onLoad" is not a member of SpatialArViewProps',
  ],
  [
    'a renamed Kotlin function',
    KOTLIN_MODULE,
    '"isSupported"',
    '"isAvailable"',
    'SpatialArFunctions.isSupported has no native',
  ],
  [
    'a renamed TypeScript method',
    'src/SpatialAr.ts',
    'hitTestEntity(',
    'pickEntity(',
    'SpatialArViewMethods.pickEntity has no native',
  ],
  [
    'a renamed dispatcher',
    'ios/Ar/SpatialArView.swift',
    'let onEntityLoad',
    'let onLoad',
    '"onEntityLoad" has no EventDispatcher',
  ],
  [
    'an unclosed Swift call',
    SWIFT_MODULE,
    'setEntities(entities)',
    'setEntities(entities',
    'syntax error on line',
  ],
  [
    'an unclosed Kotlin block',
    `${KOTLIN_DIRECTORY}/Reticle.kt`,
    'return reticle\n}',
    'return reticle',
    'syntax error on line',
  ],
])('reports %s', (_fault, file, original, replacement, expectedMessage) => {
  const filePath = path.join(modulesDirectory, 'spatial', file);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(original, replacement));

  expect(checkSources(modulesDirectory).failures).toContainEqual(
    expect.stringContaining(expectedMessage),
  );
});
