import Share from 'react-native-share';
import type { SharedFile } from '../files';

export async function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}

export async function shareText(text: string): Promise<boolean> {
  const { success } = await Share.open({ message: text, failOnCancel: false });
  return success;
}
