export type UploadStatus = 'pending' | 'uploading' | 'failed';

export interface NewUpload<Payload = unknown> {
  /** Client-generated. Enqueueing an id that is already queued has no effect. */
  id: string;
  /** The only account that may send this item. */
  userId: string;
  /** Selects the `UploadHandler`. */
  kind: string;
  /** The items of one group are sent in order, and a failed item holds back its successors. */
  groupId: string;
  /** Names the item on screen, for example "Ride: Morning ride". */
  label: string;
  /** Small and JSON-serializable. Bulk data stays in a file that the payload refers to. */
  payload: Payload;
}

export interface UploadItem<Payload = unknown> extends NewUpload<Payload> {
  status: UploadStatus;
  /** On-screen text; null unless `status` is `failed`. */
  errorText: string | null;
  /** On-screen text: why the last attempt of this launch has to be repeated. */
  delayText?: string;
}

export interface UploadContext {
  /**
   * Throws once the item was discarded or its user signed out. Call it before each request that
   * follows an `await`, so that no request is sent with another account's token.
   */
  throwIfCancelled(): void;
}

export interface UploadHandler<Payload = unknown> {
  kind: string;
  /** Must be idempotent: it runs again after a lost response or a restart. */
  upload(payload: Payload, context: UploadContext): Promise<void>;
  /** Deletes the item's files, after it was uploaded or discarded and has left the stored queue. */
  removeSource?(payload: Payload): Promise<void>;
}
