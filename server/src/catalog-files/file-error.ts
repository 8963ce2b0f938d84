export interface FileError {
  /** Path relative to the catalog directory. */
  file: string;
  /** Dot-separated path inside the file; absent when the error concerns the whole file. */
  field?: string;
  message: string;
}

export function formatFileError({ file, field, message }: FileError): string {
  return field ? `${file}: ${field}: ${message}` : `${file}: ${message}`;
}
