import { CONCEPTS_FILE } from './catalog-layout.js';

export interface FileLocation {
  /** Path relative to the catalog directory. */
  file: string;
  /** Dot-separated path inside the file; absent when the whole file is meant. */
  field?: string;
}

export interface FileError extends FileLocation {
  message: string;
}

export function formatLocation({ file, field }: FileLocation): string {
  return field ? `${file}: ${field}` : file;
}

export function formatFileError(error: FileError): string {
  return `${formatLocation(error)}: ${error.message}`;
}

/** A format error in the concepts file makes every reference to a concept fail as well. */
export function combineErrors(formatErrors: FileError[], otherErrors: FileError[]): FileError[] {
  const isConceptsFileInvalid = formatErrors.some((error) => error.file === CONCEPTS_FILE);
  const isCascading = (error: FileError) =>
    isConceptsFileInvalid && error.field?.endsWith('.concept');
  return [...formatErrors, ...otherErrors.filter((error) => !isCascading(error))];
}
