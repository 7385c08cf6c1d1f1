/** A file on the phone. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}
