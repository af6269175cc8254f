import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { exportApp, filesIn, refuseSourcesFrom } from './expo';
import { runCommand } from './runCommand';
import { writeServiceWorker } from './serviceWorker';

async function buildServer() {
  await rm('dist/server', { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: ['backend/main.ts', 'backend/workers/*.ts'],
    outbase: 'backend',
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
  });
  refuseSourcesFrom(['dev', 'test', 'bench'], Object.keys(metafile.inputs));
  await cp('backend/db/migrations', 'dist/server/migrations', { recursive: true });
}

async function buildSite() {
  await exportApp(['web'], 'dist/site');
  await writeServiceWorker('dist/site');
  for (const file of await filesIn('dist/site')) {
    if (!/\.(js|css|html|wasm)$/.test(file)) continue;
    const content = await readFile(file);
    await writeFile(`${file}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

// `npm run build -- server` leaves the site as it is.
runCommand(async () => {
  await buildServer();
  if (process.argv[2] !== 'server') await buildSite();
});
