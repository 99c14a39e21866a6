import { straysInReleases } from './strays';

const strays = straysInReleases(process.cwd());
if (strays.length > 0) {
  console.error(strays.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No release bundle holds anything from dev/, nor the app anything from server/.');
}
