import { useEffect } from 'react';
import { listenForFiles } from '../../../services/device/inbox';
import { previewOfferedFile } from '../flows/importFlows';
import { usePreviewStore } from '../previewStore';

/** Once `navigation` is ready, opens the preview of each file that is picked or handed over. */
export function useCalendarImports(navigation) {
  useEffect(() => {
    if (!navigation) return undefined;
    return usePreviewStore.subscribe(
      ({ preview }) => preview && navigation.navigate('ImportCalendar', undefined, { pop: true }),
    );
  }, [navigation]);

  useEffect(() => (navigation ? listenForFiles(previewOfferedFile) : undefined), [navigation]);
}
