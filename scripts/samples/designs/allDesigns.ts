import { BEDS } from './beds';
import { CHAIRS } from './chairs';
import { DECOR } from './decor';
import { LIGHTING } from './lighting';
import { SOFAS } from './sofas';
import { STORAGE } from './storage';
import { TABLES } from './tables';

const GROUPS = [SOFAS, CHAIRS, STORAGE, LIGHTING, TABLES, BEDS, DECOR];

/** Takes one design from each category in turn, so that the unfiltered grid shows the range. */
export const DESIGNS = GROUPS.flatMap((group) => group.map((design, rank) => ({ design, rank })))
  .sort((first, second) => first.rank - second.rank)
  .map(({ design }) => design);
