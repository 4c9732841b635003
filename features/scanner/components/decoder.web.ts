import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

// Left to itself, the library fetches this file from a public CDN.
const overrides = { locateFile: (): string => Asset.fromModule(decoderFile).uri };

export async function loadDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would answer every later try with this same failure.
    purgeZXingModule();
    throw error;
  }
}
