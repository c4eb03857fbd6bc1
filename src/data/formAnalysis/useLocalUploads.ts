import { partition } from 'es-toolkit';
import { useStore } from 'zustand';
import type { ErrorCode } from '../../../core/protocol/errors';
import type { FormSession } from '../../../core/protocol/formSessions';
import { useAccount } from '../contexts';

export interface DisplayedSession extends FormSession {
  /** Set while this phone holds the clip. */
  localUpload?: { errorCode?: ErrorCode };
}

/** This phone's pending uploads as sessions, newest first. They override the server's. */
export function useLocalUploads() {
  const { accountId, clipUploader } = useAccount();
  const { uploads, activityById } = useStore(clipUploader.state);
  const [cancelled, active] = partition(uploads, upload => upload.isCancelled);

  const sessions = active.reverse().map((upload): DisplayedSession => {
    const { receivedBytes = 0, errorCode } = activityById[upload.id] ?? {};
    return {
      ...upload,
      ownerId: accountId,
      status: 'uploading',
      videoUrl: null,
      receivedBytes,
      progress: null,
      failureReason: null,
      summary: null,
      localUpload: { errorCode },
    };
  });
  return { sessions, cancelledIds: cancelled.map(upload => upload.id) };
}
