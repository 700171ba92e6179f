import { useEffect, useState } from 'react';
import { releaseUri } from '../services/device/files';
import { loadPhotoUri, loadThumbnailUri } from '../services/photos';

/** `{ uri }` once the image can be shown, `{ hasFailed }` if it cannot, and until then `{}`. */
export function usePhotoUri(fileName, isThumbnail) {
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    let isCurrent = true;
    const loading = (isThumbnail ? loadThumbnailUri : loadPhotoUri)(fileName).catch(() => null);
    loading.then((uri) => isCurrent && setLoaded({ fileName, uri, hasFailed: !uri }));
    return () => {
      isCurrent = false;
      loading.then((uri) => uri && releaseUri(uri));
    };
  }, [fileName, isThumbnail]);
  // A recycled list row must not show the photo of the note that it held before.
  return loaded.fileName === fileName ? loaded : {};
}
