import { ApiError } from '../../http/errors';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_EDGE_PX = 1280;
const JPEG_QUALITY = 80;

/** Checked before decoding, so that no upload reaches the SVG, TIFF or other parsers of libvips. */
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;
const SIGNATURE_BYTE_COUNT = 12;

function createInvalidImageError(): ApiError {
  return new ApiError(415, 'invalid_image', 'The file is not a readable JPEG, PNG or WebP image');
}

function rejectInvalidImage(): never {
  throw createInvalidImageError();
}

/** Re-encodes `upload` as an upright, bounded JPEG. sharp copies no metadata, so location data is lost. */
export async function sanitizePhoto(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURE_PATTERN.test(upload.toString('latin1', 0, SIGNATURE_BYTE_COUNT)))
    throw createInvalidImageError();

  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'payload_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
  return image
    .rotate()
    .resize(MAX_STORED_EDGE_PX, MAX_STORED_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectInvalidImage);
}
