// Writes the list that Settings shows under Licences. Build both bundles first.
import { writeFileSync } from 'node:fs';

import { LICENCES_FILE, collectLicences } from './collect.mjs';

writeFileSync(LICENCES_FILE, `${JSON.stringify(collectLicences(), null, 2)}\n`);
