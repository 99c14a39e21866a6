// tsx's CommonJS hook loads this command about three times faster than its ES module loader, whose
// start-up alone takes longer than importing a round.
/* eslint-disable no-undef, @typescript-eslint/no-require-imports */
require('tsx/cjs');
require('./ingest.ts');
