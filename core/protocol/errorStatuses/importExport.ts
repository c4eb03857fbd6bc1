export const importExportErrorStatuses = {
  import_file_empty: 400,
  import_file_too_large: 413,
} as const;
