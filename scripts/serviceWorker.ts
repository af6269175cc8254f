import { generateSW } from 'workbox-build';

const SERVER_ROUTES = /^\/(api|attachments|auth|health|qr|weather|ws)([/?]|$)/;
const NAMES_A_FILE = /^[^?]*\.\w+(\?|$)/;

/** Writes the worker that lets the site open with no network. It holds the site's own files and never an API reply. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,wasm,png,ico}'],
    dontCacheBustURLsMatching: /^(_expo|assets|fonts)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_ROUTES, NAMES_A_FILE],
    // A page needs only a few of the font's many subsets.
    runtimeCaching: [{ urlPattern: /\/fonts\/.+\.woff2$/, handler: 'CacheFirst', options: { cacheName: 'fonts' } }],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
