import Share from 'react-native-share';
import type { SharedFile } from '../files';

export async function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
