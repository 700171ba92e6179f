import { Image, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import Icon from '../ui/Icon';

export default function Thumbnail({ fileName, size }) {
  const { uri, hasFailed } = usePhotoUri(fileName, true);
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg border border-border bg-input"
      style={box}
    >
      {uri && <Image source={{ uri }} style={box} />}
      {hasFailed && <Icon name="image-outline" />}
    </View>
  );
}
