import { buildShelfTagSheet, TAGS_PER_PAGE } from '../shelfTagSheet';

const TAG = {
  url: 'https://links.example/v/abcdefghij',
  name: 'Oak chair',
  size: '45 × 50 × 80 cm',
};
const OPTIONS = { paper: 'a4', caption: 'Scan me' } as const;

describe('buildShelfTagSheet', () => {
  it('starts a second page after a full one', async () => {
    const { html } = await buildShelfTagSheet(Array(TAGS_PER_PAGE + 1).fill(TAG), OPTIONS);

    expect(html.match(/<section>/g)).toHaveLength(2);
  });

  it('keeps markup in a name as text', async () => {
    const { html } = await buildShelfTagSheet([{ ...TAG, name: '<img src=x>' }], OPTIONS);

    expect(html).toContain('<h2>&#60;img src=x&#62;</h2>');
  });
});
