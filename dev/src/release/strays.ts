import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

interface Release {
  /** Where its bundles are, from the repository's root. */
  folder: string;
  entry: string;
  banned: string[];
}

const RELEASES: Release[] = [
  { folder: 'server/dist', entry: 'server/src/main.ts', banned: ['dev'] },
  ...['ios', 'android'].map((platform) => ({
    folder: `app/dist/_expo/static/js/${platform}`,
    entry: 'app/index.ts',
    banned: ['dev', 'server'],
  })),
];

/** Metro names a source from the repository's root with a leading slash, esbuild from the map. */
function sourcesIn(root: string, map: string): string[] {
  const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
  return sources.map((source) =>
    relative(root, join(source.startsWith('/') ? root : dirname(map), source)).replaceAll(sep, '/'),
  );
}

/**
 * What the built release bundles under `root` hold and must not, by their source maps. Maps that
 * don't show the release's own entry prove nothing, so that is reported too.
 */
export function straysInReleases(root: string): string[] {
  return RELEASES.flatMap(({ folder, entry, banned }) => {
    const maps = readdirSync(join(root, folder)).filter((name) => name.endsWith('.map'));
    const sources = new Set(maps.flatMap((name) => sourcesIn(root, join(root, folder, name))));
    if (!sources.has(entry)) return [`${folder} has no source map that names ${entry}`];
    return [...sources]
      .filter((source) => banned.some((workspace) => source.startsWith(`${workspace}/`)))
      .map((source) => `${folder} holds ${source}`);
  });
}
