import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Badge from '../../../components/ui/Badge';
import Dot from '../../../components/ui/Dot';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { describeLink, describeProgress } from '../utils/describeRow';

function NoteCard({ note, color, onPress, onMenu }) {
  const { t } = useTranslation();
  const { excerpt, pinned, firstPhoto } = note;
  const link = describeLink(note);
  const progress = describeProgress(note);
  const heading = note.heading || t('notes.untitled');
  const marks = [
    pinned && t('notes.pinned'),
    link && `${t('notes.linked')}, ${link}`,
    progress,
    firstPhoto && t('notes.hasPhotos'),
  ];
  return (
    <Tap
      aria-label={[heading, excerpt, ...marks].filter(Boolean).join(', ')}
      className="mx-4 mb-2.5 flex-row items-center gap-3 rounded-xl border border-border bg-card p-4"
      onPress={() => onPress(note)}
      onLongPress={onMenu && (() => onMenu(note))}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {color && <Dot color={color} size={8} />}
          <Txt numberOfLines={1} className="shrink font-medium">
            {heading}
          </Txt>
          {pinned && <Badge label={t('notes.pinned')} />}
        </View>
        {excerpt !== '' && (
          <Txt numberOfLines={1} className="text-[13px] text-muted">
            {excerpt}
          </Txt>
        )}
        {(link || progress) && (
          <View className="flex-row items-center gap-1 pt-0.5">
            {link && <Icon name="link" size={14} />}
            {link && (
              <Txt numberOfLines={1} className="shrink pr-2 text-xs text-muted">
                {link}
              </Txt>
            )}
            {progress && <Txt className="shrink-0 text-xs font-semibold text-link">{progress}</Txt>}
          </View>
        )}
      </View>
      {firstPhoto && <Thumbnail fileName={firstPhoto} size={44} />}
    </Tap>
  );
}

export default memo(NoteCard);
