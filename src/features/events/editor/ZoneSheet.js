import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import ScrollBody from '../../../components/ui/ScrollBody';
import SearchField from '../../../components/ui/SearchField';
import Sheet from '../../../components/ui/Sheet';
import { attempt } from '../../../hooks/queries/client';
import { useZoneChoices } from '../../../hooks/queries/editor';
import { useClock } from '../../../hooks/useClock';
import { saveRecentZone } from '../../../services/timeZones/recent';
import { zoneCity } from '../../../services/wording';
import { toWall, wallToIso } from '../../../utils/zones';

export default function ZoneSheet({ draft: { timeZone, startDay, startMinute }, onPick, onClose }) {
  const { t } = useTranslation();
  const deviceZone = useClock().zone;
  const [query, setQuery] = useState('');
  const choices = useZoneChoices(query, timeZone);

  // "New York (GMT-5)", as it will be when the event starts.
  function nameOf(zone) {
    const offset = wallToIso(toWall(startDay, startMinute), zone).slice(-6);
    return t('events.zone.name', {
      city: zoneCity(zone),
      offset: offset.replace(/^(.)0/, '$1').replace(':00', ''),
    });
  }

  function handlePick(zone) {
    onClose();
    onPick(zone);
    attempt(saveRecentZone(zone));
  }

  return (
    <Sheet isTall title={t('events.fields.timeZone')} onClose={onClose}>
      <View className="px-4 py-3">
        <SearchField autoFocus label={t('events.zone.search')} onSearch={setQuery} />
      </View>
      <ScrollBody clearance={16}>
        {choices.isError && <ReadError query={choices} />}
        {choices.data?.length === 0 && (
          <EmptyState icon="globe-outline" message={t('events.zone.none')} />
        )}
        {choices.data?.map(({ zone, detail }) => (
          <ChoiceRow
            key={zone}
            label={nameOf(zone)}
            detail={zone === deviceZone ? t('events.zone.device') : detail}
            isChosen={zone === timeZone}
            onPress={() => handlePick(zone)}
          />
        ))}
      </ScrollBody>
    </Sheet>
  );
}
