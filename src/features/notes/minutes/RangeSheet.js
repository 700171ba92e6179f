import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../../components/ui/Button';
import Chip from '../../../components/ui/Chip';
import Row from '../../../components/ui/Row';
import Sheet from '../../../components/ui/Sheet';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';
import DayPicker from '../actions/DayPicker';
import { usualRanges, withEdge } from './ranges';

/** `range` is `{ from, to }`, and either day may be missing. */
export default function RangeSheet({ range, onChange, onClose }) {
  const { today } = useClock();
  const [openEdge, setOpenEdge] = useState(null);

  function handleUsual(usual) {
    onClose();
    onChange(usual);
  }

  function handleEdge(edge, day) {
    setOpenEdge(null);
    onChange(withEdge(range, edge, day));
  }

  return (
    <Sheet
      title={t('minutes.range.title')}
      action={<Button look="plain" label={t('minutes.range.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ScrollView>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-4 py-2">
          {Object.entries(usualRanges(today)).map(([name, usual]) => (
            <Chip
              key={name}
              role="radio"
              label={t(`minutes.range.${name}`)}
              isOn={usual.from === range.from && usual.to === range.to}
              onPress={() => handleUsual(usual)}
            />
          ))}
        </View>
        {['from', 'to'].map((edge) => (
          <Fragment key={edge}>
            <Row
              label={t(`minutes.range.${edge}`)}
              value={range[edge] ? shortDate(range[edge]) : t('minutes.range.any')}
              aria-expanded={openEdge === edge}
              onPress={() => setOpenEdge(openEdge === edge ? null : edge)}
            />
            {openEdge === edge && (
              <DayPicker
                firstDay={range[edge] ?? today}
                onPick={(day) => handleEdge(edge, day)}
                onCancel={() => setOpenEdge(null)}
              />
            )}
          </Fragment>
        ))}
      </ScrollView>
    </Sheet>
  );
}
