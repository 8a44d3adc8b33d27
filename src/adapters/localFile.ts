/** A file on the device, in the form that uploads and the share sheet take. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}
