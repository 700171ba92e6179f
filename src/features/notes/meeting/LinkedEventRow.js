/** @jsxImportSource react */
import { useState } from 'react';
import { Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import LinkSheet from './LinkSheet';

export default function LinkedEventRow({ link, onStartPicking, ...sheetProps }) {
  const styles = SHEETS[useScheme()];
  const [isOpen, setIsOpen] = useState(false);
  const name = t('minutes.link.row');
  const when = link?.when ?? t('minutes.link.choose');

  function handlePress() {
    // A sheet's own keyboard would otherwise make this row give way, and the sheet with it.
    onStartPicking();
    setIsOpen(true);
  }

  return (
    <>
      <Tap
        aria-label={[name, link?.title, when].filter(Boolean).join(', ')}
        style={styles.row}
        onPress={handlePress}
      >
        <Icon
          name={link ? 'calendar' : 'calendar-outline'}
          size={18}
          color={link ? 'link' : 'mutedStrong'}
        />
        <View style={styles.words}>
          <Text numberOfLines={1} style={styles.title}>
            {link?.title ?? name}
          </Text>
          <Text numberOfLines={1} style={styles.when}>
            {when}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} color="mutedStrong" />
      </Tap>
      {isOpen && <LinkSheet link={link} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 16,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.input,
  },
  words: { flex: 1 },
  title: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.ink },
  when: { fontSize: 12, lineHeight: 16, color: colors.mutedStrong },
}));
