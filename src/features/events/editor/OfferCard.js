import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { describeOffer } from '../../../services/sentences';
import { shorten } from '../../../utils/text';

const LINE = 'text-[13px] leading-4 text-on-accent-tint';
// A longer one would leave the day and the repeat no room.
const LONGEST_TEXT = 28;

export default function OfferCard({ kind, draft, maxWidth, onPress }) {
  const { t } = useTranslation();
  const [when, ...repeat] = describeOffer(draft, useClock());
  const isEarlier = kind === 'earlier';
  const texts = [draft.title, isEarlier && draft.location].filter(Boolean);
  const brief = texts.map((text) => shorten(text, LONGEST_TEXT));
  // First comes what tells this offer from the next, and what the title's field does not show.
  const [first, second] = isEarlier ? [brief, [when, ...repeat]] : [[when], [...repeat, ...brief]];
  const result = [...texts, when, ...repeat].join(', ');
  return (
    <Tap
      aria-label={t(`editor.offers.${kind}`, { result })}
      className="flex-row items-center gap-1.5 rounded-xl bg-accent-tint py-0.5 pl-2 pr-2.5"
      style={{ maxWidth }}
      onPress={onPress}
    >
      <Icon
        name={isEarlier ? 'refresh-circle' : 'arrow-down-circle'}
        size={18}
        color="onAccentTint"
      />
      <View className="shrink">
        <Txt className={`${LINE} font-semibold`}>{first.join(' · ')}</Txt>
        <Txt className={LINE}>{second.join(' · ')}</Txt>
      </View>
    </Tap>
  );
}
