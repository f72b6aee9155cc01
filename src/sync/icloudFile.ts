import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { parseJson } from '../store/json';

const FORMAT = 1;

/** A file takes records until it has reached this size. */
export const FULL_BYTES = 256 * 1024;

const fileSchema = z.looseObject({
  format: z.literal(FORMAT),
  /** Random, and new with every write: how a writer knows the file is as it left it. */
  stamp: z.string().optional(),
  /** The files that were removed when this one was written. */
  replaces: z.array(z.string()).optional(),
  records: z.array(z.unknown()),
});

export type DiaryFile = z.output<typeof fileSchema>;
export type FileContent = DiaryFile | 'undownloaded' | 'torn' | 'newer';

export const newFileName = () => `diary-${randomUUID()}.json`;

export const emptyFile = (): DiaryFile => ({ format: FORMAT, records: [] });

/** The name behind an entry of a listing, where a file not yet downloaded shows as `.NAME.icloud`. */
export const diaryFileName = (entry: string) => /^\.?(diary-.+\.json)(\.icloud)?$/.exec(entry)?.[1];

export const byteLength = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

export function parseFile(text: string): FileContent {
  if (!text) return 'undownloaded';
  const json = parseJson(text);
  if (z.object({ format: z.number().gt(FORMAT) }).safeParse(json).success) return 'newer';
  return fileSchema.safeParse(json).data ?? 'torn';
}
