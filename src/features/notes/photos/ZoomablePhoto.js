import { useState } from 'react';
import { Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';

// A double tap goes this far, which makes a photographed page's print as large as the app's.
const MAX_SCALE = 4;

export default function ZoomablePhoto({ uri, name, photo }) {
  const [room, setRoom] = useState(null);
  return (
    // On Android a modal lies outside the app's own gesture root.
    <GestureHandlerRootView
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && (
        <ResumableZoom extendGestures maxScale={MAX_SCALE}>
          <Image
            accessible
            aria-label={name}
            source={{ uri }}
            // Android would otherwise keep only the pixels of the unzoomed size.
            resizeMethod="scale"
            style={fitContainer(photo.width / photo.height, room)}
          />
        </ResumableZoom>
      )}
    </GestureHandlerRootView>
  );
}
