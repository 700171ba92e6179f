/** @jsxImportSource react */
import { Text } from 'react-native';
import Badge from '../../../components/ui/Badge';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';

/** Leads to the Actions screen. `count` is how many are due or overdue. */
export default function ActionsButton({ count, onPress }) {
  const styles = SHEETS[useScheme()];
  const title = t('actions.title');
  return (
    <Tap
      aria-label={count > 0 ? `${title}, ${t('actions.dueCount', { count })}` : title}
      style={styles.button}
      onPress={onPress}
    >
      <Icon name="checkbox-outline" color="link" />
      <Text style={styles.title}>{title}</Text>
      {count > 0 && <Badge label={String(count)} />}
    </Tap>
  );
}

const SHEETS = themedSheets((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 16 },
  title: { fontSize: 16, lineHeight: 24, fontWeight: '600', color: colors.link },
}));
