import { Linking, Text } from 'react-native';
import { t } from '../../locales';
import { showToast } from '../../store/toast';
import { cn } from '../../utils/cn';
import { splitAtLinks } from '../../utils/splitAtLinks';
import { guardPress } from '../ui/pressGuard';
import Txt from '../ui/Txt';

// Rejects where no app takes the link, such as a phone number on a tablet.
const openLink = (href) =>
  Linking.openURL(href).catch(() => showToast('error', t('minutes.cannotOpenLink')));

/** Children for a `Text`, in which web links, mail addresses and phone numbers open on a tap. */
export const withLinks = (words) =>
  splitAtLinks(words).map(({ text, href }, place) =>
    href ? (
      <Text
        key={place}
        role="link"
        className="text-link underline"
        onPress={guardPress(() => openLink(href))}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );

/** A `Txt` of one string, with its links. */
export default function LinkedText({ className, children, ...props }) {
  return (
    // Phones break a word that is longer than its line. A browser has to be told.
    <Txt className={cn('shrink web:[overflow-wrap:anywhere]', className)} {...props}>
      {withLinks(children)}
    </Txt>
  );
}
