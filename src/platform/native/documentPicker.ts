import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { PickedDocument } from '../files';
import { describeFile } from './files';

async function pickAndCopyDocument(): Promise<PickedDocument> {
  // No type filter: providers report a CSV under many MIME types.
  const [{ uri, name }] = await pick();
  // On Android, the picked URI is a `content://` one that is readable only for a while.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`Copying the document failed: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  return { ...(await describeFile(path)), fileName: name ?? '' };
}

export async function pickDocument(): Promise<PickedDocument | null> {
  try {
    return await pickAndCopyDocument();
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}
