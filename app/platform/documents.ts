import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentOutput } from '@/shared/platform/Platform';

export const documents: DocumentOutput = {
  print: html =>
    printAsync({ html }).catch((error: { code?: string }) => {
      // iOS reports a dialog that the user closed as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
  async share({ name, mimeType, text }) {
    // A name may hold a customer's words, which must not be read as a path.
    const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
