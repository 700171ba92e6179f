/** @jsxImportSource react */
import { StyleSheet } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { t } from '../../../locales';

export default function ActionBox({ text, isDone, onPress }) {
  return (
    <Tap
      role="checkbox"
      aria-checked={isDone}
      aria-label={text.trim() || t('actions.blank')}
      disabled={!onPress}
      style={styles.box}
      onPress={onPress}
    >
      <Icon
        name={isDone ? 'checkbox' : 'square-outline'}
        color={isDone ? 'link' : 'muted'}
        size={22}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({ box: { width: 44, alignItems: 'center' } });
