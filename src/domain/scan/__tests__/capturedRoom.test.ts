import fc from 'fast-check';

import { createCapturedRoom, createRectangleSpec } from '../../../../dev/factories/capturedRoom';
import { checkScanByteLength, MAX_SCAN_BYTE_LENGTH, parseCapturedRoom } from '../capturedRoom';
import { convertScans } from '../convertScans';
import { ScanError } from '../scanError';

const room = createCapturedRoom({
  ...createRectangleSpec(),
  openings: [{ kind: 'door', wallIndex: 0, centerM: 1, widthM: 0.9 }],
  objects: [{ category: 'sofa', center: [2, 2], sizeM: [2, 0.8, 0.9] }],
});
const text = JSON.stringify(room);

function replaceWall(changes) {
  return JSON.stringify({ ...room, walls: [{ ...room.walls[0], ...changes }] });
}

function findErrorCode(input: string) {
  try {
    convertScans([parseCapturedRoom(input)], { createId: () => 'id', getSectionName: () => null });
    return null;
  } catch (error) {
    if (error instanceof ScanError) return error.code;
    throw error;
  }
}

it('reads a file with a byte order mark and CRLF line ends like a clean one', () => {
  const windowsText = `\uFEFF${JSON.stringify(room, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseCapturedRoom(windowsText)).toEqual(parseCapturedRoom(text));
});

it.each([
  ['an empty file', '', 'scan_not_json'],
  ['a truncated file', text.slice(0, 200), 'scan_not_json'],
  ['other JSON', '{"name":"chair"}', 'scan_not_room_plan'],
  ['JSON null', 'null', 'scan_not_room_plan'],
  ['a short transform', replaceWall({ transform: [1, 0, 0] }), 'scan_malformed'],
  ['a zero transform', replaceWall({ transform: Array(16).fill(0) }), 'scan_malformed'],
  ['a negative length', replaceWall({ dimensions: [-4, 2.6, 0] }), 'scan_malformed'],
  ['lengths in centimeters', replaceWall({ dimensions: [400, 260, 0] }), 'scan_malformed'],
  ['no walls', '{"walls":[]}', 'scan_no_walls'],
  ['only a wall of length 0', replaceWall({ dimensions: [0, 2.6, 0] }), 'scan_no_walls'],
  ['1,001 walls', JSON.stringify({ walls: Array(1001).fill(room.walls[0]) }), 'scan_too_large'],
])('rejects %s', (_description, input, expectedCode) => {
  expect(findErrorCode(input)).toBe(expectedCode);
});

it('rejects a file one byte over the limit', () => {
  expect(() => checkScanByteLength(MAX_SCAN_BYTE_LENGTH)).not.toThrow();
  expect(() => checkScanByteLength(MAX_SCAN_BYTE_LENGTH + 1)).toThrow(ScanError);
});

it('converts or rejects with a code when any one number is replaced', () => {
  const numbers = [...text.matchAll(/(?<=[[,:])-?\d[\d.e-]*/g)];
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -200, max: 200 }));

  fc.assert(
    fc.property(fc.constantFrom(...numbers), replacement, (match, value) => {
      const end = match.index + match[0].length;
      const input = text.slice(0, match.index) + JSON.stringify(value) + text.slice(end);
      expect([null, 'scan_malformed']).toContain(findErrorCode(input));
    }),
    { seed: 7, numRuns: 200 },
  );
});
