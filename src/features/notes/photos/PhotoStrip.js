import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import { ask } from '../../../components/ui/dialog';
import Tap from '../../../components/ui/Tap';
import { attempt } from '../../../hooks/queries/client';
import { detachPhoto } from '../../../hooks/queries/notes';
import PhotoViewer from './PhotoViewer';

export default function PhotoStrip({ photos }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(null);

  function handleOpen(place) {
    Keyboard.dismiss();
    setIndex(place);
  }

  async function handleRemove() {
    const isConfirmed = await ask({
      title: t('notes.photos.removeTitle'),
      choices: [{ label: t('common.remove'), isDestructive: true }],
    });
    if (!isConfirmed) return;
    setIndex(null);
    await attempt(detachPhoto(photos[index]));
  }

  return (
    <View className="border-t border-input">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        {photos.map(({ id, fileName }, place) => (
          <Tap
            key={id}
            aria-label={t('notes.photos.named', { number: place + 1, count: photos.length })}
            onPress={() => handleOpen(place)}
          >
            <Thumbnail fileName={fileName} size={68} />
          </Tap>
        ))}
      </ScrollView>
      {photos[index] && (
        <PhotoViewer
          photos={photos}
          index={index}
          onShow={setIndex}
          onRemove={handleRemove}
          onClose={() => setIndex(null)}
        />
      )}
    </View>
  );
}
