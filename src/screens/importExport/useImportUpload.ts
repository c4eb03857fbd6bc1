import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { reportUnexpectedError } from '../../crashReporting';
import { useAccount } from '../../data/contexts';
import { uploadImportFile } from '../../data/importExport/uploadImportFile';
import { useAppNavigation } from '../../navigation/hooks';
import type { PickedDocument } from '../../platform/files';
import { usePlatform } from '../../platform/PlatformContext';

/** Leaving the screen cancels the upload. */
export function useImportUpload() {
  const { api } = useAccount();
  const { files, pickDocument } = usePlatform();
  const navigation = useAppNavigation();
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const upload = useMutation({
    mutationFn(document: PickedDocument) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setFraction(0);
      return uploadImportFile(document, {
        api,
        files,
        signal,
        onProgress: setFraction,
      });
    },
    onError: reportUnexpectedError,
  });

  return {
    progress: upload.isPending && {
      fileName: upload.variables.fileName,
      fraction,
    },
    error: upload.error,
    async chooseFile() {
      const document = await pickDocument();
      if (!document) return;
      upload.mutate(document, {
        onSuccess: importId =>
          navigation.navigate('ImportDetails', { importId }),
      });
    },
  };
}
