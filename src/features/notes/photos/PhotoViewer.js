import { Suspense, lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../components/ui/IconButton';
import Txt from '../../../components/ui/Txt';
import { useCloseOnBlur } from '../../../hooks/useCloseOnBlur';
import { usePhotoUri } from '../../../hooks/usePhotoUri';

const ZoomablePhoto = lazy(() => import('./ZoomablePhoto'));

export default function PhotoViewer({ photos, index, onShow, onRemove, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  const { uri, hasFailed } = usePhotoUri(photos[index].fileName, false);
  const name = t('notes.photos.named', { number: index + 1, count: photos.length });
  const step = (by) => onShow((index + by + photos.length) % photos.length);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="min-h-14 flex-row items-center justify-between px-1">
          <IconButton icon="close" color="onAccent" label={t('common.close')} onPress={onClose} />
          <Txt className="font-semibold text-on-accent">{name}</Txt>
          <IconButton
            icon="trash-outline"
            color="onAccent"
            label={t('notes.photos.remove')}
            onPress={onRemove}
          />
        </View>
        <View className="flex-1 justify-center">
          {uri && (
            <Suspense>
              <ZoomablePhoto key={uri} uri={uri} name={name} photo={photos[index]} />
            </Suspense>
          )}
          {hasFailed && (
            <Txt className="text-center text-on-accent">{t('notes.photos.missing')}</Txt>
          )}
        </View>
        <View className="min-h-14 flex-row items-center justify-center gap-12">
          {photos.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                color="onAccent"
                label={t('notes.photos.previous')}
                onPress={() => step(-1)}
              />
              <IconButton
                icon="chevron-forward"
                color="onAccent"
                label={t('notes.photos.next')}
                onPress={() => step(1)}
              />
            </>
          )}
        </View>
      </View>
    </Modal>
  );
}
