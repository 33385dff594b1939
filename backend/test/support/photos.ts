import sharp from 'sharp';

interface PhotoOptions {
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp' | 'gif';
  /** EXIF orientation. The pixels are stored so that a viewer who honours it sees the upright picture. */
  orientation?: 1 | 3 | 6 | 8;
  /** Adds a position and an owner's name as EXIF. */
  gps?: boolean;
}

export const EXIF_OWNER = 'Camera Owner Name';
const STORED_TURN = { 1: 0, 3: 180, 6: 270, 8: 90 };

/** Upright, the picture is `width` by `height`: blue, with a red top left quarter. */
export async function makePhoto({
  width = 640,
  height = 480,
  format = 'jpeg',
  orientation = 1,
  gps,
}: PhotoOptions = {}): Promise<Buffer> {
  const corner = {
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
    channels: 3,
    background: 'red',
  } as const;
  const upright = await sharp({ create: corner })
    .extend({ right: width - corner.width, bottom: height - corner.height, background: 'blue' })
    .png({ compressionLevel: 1 })
    .toBuffer();
  let image = sharp(upright).rotate(STORED_TURN[orientation]);
  if (orientation !== 1) image = image.withMetadata({ orientation });
  if (gps) {
    const position = {
      GPSLatitudeRef: 'N',
      GPSLatitude: '49/1 16/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '123/1 15/1 0/1',
    };
    image = image.withExifMerge({ IFD0: { Artist: EXIF_OWNER }, IFD3: position });
  }
  return image.toFormat(format).toBuffer();
}

/** Whether the stored pixels, with no EXIF applied, show the red quarter at the top left. */
export async function isUpright(photo: Buffer): Promise<boolean> {
  const [red = 0, , blue = 0] = await sharp(photo).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  return red > 200 && blue < 60;
}
