import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../support/project';

export const ASSET_DIRECTORY = join(PROJECT_DIRECTORY, 'assets');
export const SAMPLE_DIRECTORY = join(ASSET_DIRECTORY, 'samples');
export const CATALOG_PATH = join(PROJECT_DIRECTORY, 'src/services/sampleCatalog.generated.ts');
