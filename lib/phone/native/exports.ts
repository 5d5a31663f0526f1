import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Exports } from '@/types/phone';
import { failingAs } from '@/lib/phone/failingAs';

/** In the cache, which neither system backs up. A file stays after sharing, as the other app may read it late. */
function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** A name may come from a device, and must not be read as a path. */
function toSafeName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-').replace(/^[.-]+/, '');
}

export function createExports(): Exports {
  return {
    shareCsv: (fileName, text) =>
      failingAs('Could not export the file. Check that the phone has free space, then try again.', () => {
        const file = new File(exportsFolder(), toSafeName(fileName));
        file.create({ intermediates: true, overwrite: true });
        file.write(text);
        return shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
      }),
    deleteAll: () =>
      failingAs('Could not delete the exported files.', async () => {
        const folder = exportsFolder();
        if (folder.exists) folder.delete();
      }),
  };
}
