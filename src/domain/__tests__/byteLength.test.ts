import { formatByteLength } from '../byteLength';

it.each([
  [0, '0 KB'],
  [839_680, '820 KB'],
  [1_048_575, '1 MB'],
  [3_565_158, '3.4 MB'],
  [209_715_200, '200 MB'],
  [2 ** 41, '2048 GB'],
])('formats %d bytes as %s', (byteLength, expectedText) => {
  expect(formatByteLength(byteLength)).toBe(expectedText);
});
