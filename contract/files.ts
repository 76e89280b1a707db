import {type InferType, object, string} from 'yup';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const ACCOUNT_QUOTA_BYTES = 2 * 1024 * 1024 * 1024;
const MAX_NAME_LENGTH = 200;

/** By file name extension. */
export const FILE_CONTENT_TYPES = {
  fit: 'application/vnd.ant.fit',
  gpx: 'application/gpx+xml',
} as const;

export const activityIdSchema = string()
  .matches(/^[\w-]{1,64}$/)
  .required();

/** The query of an upload. It lets a list describe a file that has not been downloaded. */
export const fileDetailsSchema = object({
  name: string().max(MAX_NAME_LENGTH),
  startedAt: string().datetime({allowOffset: true}),
});

export type FileDetails = InferType<typeof fileDetailsSchema>;

export interface StoredFile extends FileDetails {
  activityId: string;
  contentType: string;
  sizeBytes: number;
  /** ISO 8601. */
  uploadedAt: string;
}

export interface FileListResponse {
  files: StoredFile[];
}
