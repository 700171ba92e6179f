import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import Button from './Button';
import { useDialogStore } from './dialog.web';
import Txt from './Txt';

export default function DialogHost() {
  const { t } = useTranslation();
  const { question } = useDialogStore();
  if (!question) return null;
  const { title, message, choices, cancelLabel = t('common.cancel'), answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(null)}>
      <View className="flex-1 items-center justify-center bg-scrim p-8">
        <View className="w-full max-w-[300px] overflow-hidden rounded-2xl bg-card">
          <View className="gap-1.5 p-5">
            <Txt role="heading" aria-level={2} className="text-center font-bold">
              {title}
            </Txt>
            {message && <Txt className="text-center text-sm text-muted">{message}</Txt>}
          </View>
          {[...choices, { label: cancelLabel, value: null }].map(
            ({ label, value = true, isDestructive }) => (
              <Button
                key={label}
                label={label}
                look={isDestructive ? 'danger' : 'plain'}
                className="min-h-12 rounded-none border-t border-border"
                onPress={() => answer(value)}
              />
            ),
          )}
        </View>
      </View>
    </Modal>
  );
}
