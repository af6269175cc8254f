import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera would fetch its decoder from a CDN. Call this before the camera is shown. */
export async function prepareQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
  return true;
}
