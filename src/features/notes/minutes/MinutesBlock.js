import { View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { cn } from '../../../utils/cn';
import LineBlock from '../reader/LineBlock';

/** A block of one note's lines. The first has the note's heading, and the last its photos. */
export default function MinutesBlock({ note, rows, isFirst, isLast, onOpen, onTick, onDue }) {
  const { id, date, name, photos } = note;
  return (
    <View
      className={cn(
        'border-border bg-card',
        isFirst && 'border-t',
        isLast && 'mb-2.5 border-b pb-3',
      )}
    >
      {isFirst && (
        <Tap
          aria-label={[date, name].filter(Boolean).join(', ')}
          accessibilityHint={t('minutes.openNote')}
          className="flex-row items-center px-4 py-2"
          onPress={() => onOpen({ id })}
        >
          <View className="flex-1">
            <Txt className="text-sm font-bold text-link">{date}</Txt>
            {name !== '' && <Txt className="text-sm text-muted-strong">{name}</Txt>}
          </View>
          <Icon name="chevron-forward" size={18} />
        </Tap>
      )}
      <LineBlock
        rows={rows}
        onTick={(action) => onTick({ ...action, noteId: id })}
        onDue={(action) => onDue({ ...action, noteId: id })}
        onPressAt={(at) => onOpen({ id, at })}
      />
      {isLast && photos.length > 0 && (
        <Tap
          aria-label={t('minutes.photos', { count: photos.length })}
          className="flex-row flex-wrap gap-2 self-start px-4 pt-2"
          onPress={() => onOpen({ id })}
        >
          {photos.map(({ fileName }) => (
            <Thumbnail key={fileName} fileName={fileName} size={64} />
          ))}
        </Tap>
      )}
    </View>
  );
}
