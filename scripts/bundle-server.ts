import { build } from 'esbuild';

/** The server as one file. Its libraries stay outside, as the package's `dependencies`. */
export function bundleServer(outfile: string) {
  return build({
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
}
