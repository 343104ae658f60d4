export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** No camera, or a file that cannot be decoded. */
  | { status: 'failed' };

export interface Photos {
  /** Returns a JPEG that is resized for upload and has no metadata. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Calls `send` with a multipart body that holds the photo, and releases the body afterwards. */
  sendAsForm: <Result>(
    jpegBase64: string,
    send: (form: FormData) => Promise<Result>,
  ) => Promise<Result>;
}

export interface PhotoServices {
  photos: Photos;
}
