export const formAnalysisErrorStatuses = {
  upload_offset_mismatch: 409,
  video_storage_full: 409,
  too_many_analyses: 429,
  analysis_in_progress: 409,
} as const;
