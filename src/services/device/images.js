import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { t } from '../../locales';
import { UserError } from '../../utils/UserError';

const JPEG_QUALITY = 0.8;

const urisOf = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** Temporary addresses of the photos taken or chosen: none if the user cancelled. */
export async function pickImages(source, limit) {
  const options = { mediaTypes: ['images'], quality: 1 };
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new UserError(t('notes.photos.cameraDenied'));
  }
  // The system's photo picker asks for itself, photo by photo, so the app needs no library access.
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
      }));
  return urisOf(result);
}

/** What the picker gave after Android had ended the app that opened it. */
export const takeUnclaimedImages = async () => urisOf(await ImagePicker.getPendingResultAsync());

/**
 * Writes an upright JPEG whose longest edge is at most `maxEdge`, as `{ uri, width, height }`.
 * Small images are encoded again too, since that is what drops the GPS tag.
 */
export async function renderJpeg(uri, maxEdge) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    held.push(await context.renderAsync());
    const { width, height } = held.at(-1);
    const scale = Math.min(1, maxEdge / Math.max(width, height));
    const scaled = (edge) => Math.max(1, Math.round(edge * scale));
    const size = { width: scaled(width), height: scaled(height) };
    if (scale < 1) context.resize(size);
    // A browser would make the clear parts black. Phones have no `extent`, and fill them on saving.
    context.extent?.({ ...size, backgroundColor: 'white' });
    held.push(await context.renderAsync());
    return await held.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo takes tens of megabytes that the garbage collector cannot see.
    held.forEach((object) => object.release());
  }
}
