import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile, ShareService } from '../device/picker-services';

/** The share library's file provider can read only the cache directory. */
async function writeToCache({ fileName, content, encoding }: SharedFile): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await writeFile(path, content, encoding);
  return `file://${path}`;
}

export const share: ShareService = {
  async shareContent({ message, file }) {
    const attachment = file && { url: await writeToCache(file), type: file.mimeType };
    await Share.open({
      ...(message !== undefined && { message }),
      ...attachment,
      failOnCancel: false,
    });
  },
};
