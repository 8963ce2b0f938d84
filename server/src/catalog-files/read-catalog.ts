import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'yaml';
import type { z } from 'zod';
import {
  type ConceptEntry,
  conceptsFileSchema,
  slugSchema,
  type TitleEntry,
  titleFileSchema,
} from './catalog-file.schemas.js';
import {
  CONCEPTS_FILE,
  POSTER_EXTENSIONS,
  POSTERS_DIRECTORY,
  TITLE_EXTENSIONS,
  TITLES_DIRECTORY,
} from './catalog-layout.js';
import type { FileError } from './file-error.js';

/** `file` and `posterFile` are relative to the catalog directory. */
export interface TitleFile extends TitleEntry {
  slug: string;
  file: string;
  posterFile: string | null;
}

export interface CatalogFiles {
  concepts: ConceptEntry[];
  titles: TitleFile[];
  /** A file with a format error is absent from `concepts` and `titles`. */
  formatErrors: FileError[];
}

export async function readCatalog(directory: string): Promise<CatalogFiles> {
  const hasConceptsFile = existsSync(path.join(directory, CONCEPTS_FILE));
  if (!hasConceptsFile && !existsSync(path.join(directory, TITLES_DIRECTORY))) {
    throw new Error(`No ${TITLES_DIRECTORY}/ directory or ${CONCEPTS_FILE} found in ${directory}`);
  }
  const reader = new DirectoryReader(directory);
  const concepts = hasConceptsFile ? await reader.readYaml(CONCEPTS_FILE, conceptsFileSchema) : [];
  const titleFiles = await reader.listFilesBySlug(TITLES_DIRECTORY, TITLE_EXTENSIONS);
  const posterFiles = await reader.listFilesBySlug(POSTERS_DIRECTORY, POSTER_EXTENSIONS);

  const titles: TitleFile[] = [];
  for (const [slug, file] of titleFiles) {
    const entry = await reader.readYaml(file, titleFileSchema);
    if (entry) titles.push({ ...entry, slug, file, posterFile: posterFiles.get(slug) ?? null });
  }
  const unusedPosterErrors = [...posterFiles]
    .filter(([slug]) => !titleFiles.has(slug))
    .map(([slug, file]) => ({ file, message: `No matching ${TITLES_DIRECTORY}/${slug}.yaml` }));

  return {
    concepts: concepts ?? [],
    titles,
    formatErrors: [...reader.errors, ...unusedPosterErrors],
  };
}

/** Collects errors instead of throwing, so that one run reports all of them. */
class DirectoryReader {
  readonly errors: FileError[] = [];

  constructor(private readonly directory: string) {}

  async listFilesBySlug(subdirectory: string, extensions: string[]): Promise<Map<string, string>> {
    const filesBySlug = new Map<string, string>();
    const absolutePath = path.join(this.directory, subdirectory);
    const fileNames = existsSync(absolutePath) ? await readdir(absolutePath) : [];

    for (const fileName of fileNames.filter((name) => !name.startsWith('.')).sort()) {
      const file = `${subdirectory}/${fileName}`;
      const { name, ext: extension } = path.parse(fileName);
      const { data: slug } = slugSchema.safeParse(name);
      if (slug === undefined || !extensions.includes(extension.toLowerCase())) {
        const message = `Expected a file name of Latin letters, digits and hyphens, with one of the extensions ${extensions.join(', ')}`;
        this.errors.push({ file, message });
      } else if (filesBySlug.has(slug)) {
        this.errors.push({ file, message: `Duplicate of ${filesBySlug.get(slug)}` });
      } else {
        filesBySlug.set(slug, file);
      }
    }
    return filesBySlug;
  }

  async readYaml<Output>(file: string, schema: z.ZodType<Output>): Promise<Output | null> {
    let document: unknown;
    try {
      const bytes = await readFile(path.join(this.directory, file));
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      document = parse(text.replace(/\r\n?/g, '\n'), { schema: 'failsafe', customTags: ['null'] });
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      // A YAML error names the position in its first line and quotes the source after it.
      this.errors.push({ file, message: error.message.replace(/:\n.*/s, '') });
      return null;
    }
    const result = schema.safeParse(document);
    if (result.success) return result.data;
    for (const issue of result.error.issues) {
      this.errors.push({ file, field: issue.path.join('.'), message: issue.message });
    }
    return null;
  }
}
