import { shareRun } from './run';

export default async function setUp() {
  // Without PostgreSQL the tests that need none still run, and each of the others says what failed.
  globalThis.endTestRun = await shareRun().catch(() => undefined);
}
