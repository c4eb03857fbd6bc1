import type { PickedDocument } from '../../src/platform/files';
import { createTemporaryFile, pickFile } from './files';

export async function pickDocument(): Promise<PickedDocument | null> {
  const file = await pickFile();
  return file && { ...createTemporaryFile(file), fileName: file.name };
}
