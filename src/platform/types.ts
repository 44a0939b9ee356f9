/** Ends a subscription. Calling it again has no effect. */
export type Unsubscribe = () => void;

/** A file on the phone. `path` is absolute and has no `file://` scheme. */
export interface LocalFile {
  path: string;
  name: string;
  mimeType: string;
}
