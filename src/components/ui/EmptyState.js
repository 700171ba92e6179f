import { View } from 'react-native';
import Button from './Button';
import Icon from './Icon';
import Txt from './Txt';

export default function EmptyState({ icon, message, detail, action, onAction }) {
  return (
    <View className="items-center gap-3 px-8 py-10">
      <Icon name={icon} size={48} />
      <Txt className="text-center text-muted">{message}</Txt>
      {detail && <Txt className="text-center text-sm text-muted">{detail}</Txt>}
      {action && <Button label={action} onPress={() => onAction()} />}
    </View>
  );
}
