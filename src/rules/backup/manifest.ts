import { z } from 'zod';

import { countSchema, localTimeSchema, photoNameSchema } from '@/types/primitives';

import { type Chunk, mergeChunks, splitRows } from './chunks';
import { BackupError } from './problem';
import { invalidRowSchema } from './repairChunk';

const photoFileSchema = z.object({
  directory: z.enum(['photos', 'thumbnails']),
  name: photoNameSchema,
  size: countSchema,
  sha256: z.string(),
});
export type PhotoFile = z.infer<typeof photoFileSchema>;

/** The fields that a backup's data file holds in addition to the salon. */
const manifestSchema = z.object({
  createdAt: localTimeSchema,
  appVersion: z.string(),
  files: z.array(photoFileSchema),
  invalidRows: z.array(invalidRowSchema).default([]),
});
type Manifest = z.infer<typeof manifestSchema>;

export const splitManifest = (manifest: Manifest): Chunk[] => [
  { ...manifest, files: [] },
  ...splitRows('files', manifest.files),
];

export function parseManifest(chunks: readonly Chunk[]): Manifest {
  const { data, error } = manifestSchema.safeParse(
    mergeChunks(chunks.filter((chunk) => 'files' in chunk)),
  );
  if (!data) throw new BackupError({ code: 'altered' }, error);
  return data;
}
