import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Icon from '../components/ui/Icon';
import { guardPress } from '../components/ui/pressGuard';
import { TAB_BAR } from '../constants/layout';
import { themedSheets, useColors, useScheme } from '../hooks/useColors';
import { useAppWidth, useTabBarBottom } from '../hooks/useLayout';
import { destinationsOf } from '../hooks/useOpen';
import { useNoteFilterStore } from '../store/noteFilterStore';
import TabBackdrop from './TabBackdrop';
import TabFade from './TabFade';
import TabGlyph from './TabGlyph';

const { height, padding, inset, gap, slideMs } = TAB_BAR;

export default function FloatingTabs({ state: { routes, index }, navigation }) {
  const { t } = useTranslation();
  const styles = SHEETS[useScheme()];
  const bottom = useTabBarBottom();
  // The same where there is no +, so that no tab moves under a finger.
  const capsuleWidth = useAppWidth() - 2 * inset - gap - height;
  const tabWidth = (capsuleWidth - 2 * padding) / routes.length;
  const colors = useColors();
  const shownTab = routes[index].name;
  const isOnNotes = shownTab === 'Notes';

  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, { duration: slideMs })), [index, position]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth }],
  }));

  function handleAdd() {
    const open = destinationsOf(navigation);
    if (isOnNotes)
      open.newNote({ categoryId: useNoteFilterStore.getState().categoryId ?? undefined });
    else open.newEvent();
  }

  return (
    <>
      <TabFade color={shownTab === 'Calendar' ? colors.card : colors.page} bottom={bottom} />
      <View role="navigation" style={[styles.bar, { bottom }]}>
        <View style={{ width: capsuleWidth }}>
          <TabBackdrop style={styles.backdrop} />
          <Animated.View style={[styles.pill, { width: tabWidth }, slide]} />
          <View role="tablist" style={styles.tabs}>
            {routes.map(({ key, name }, place) => (
              <Pressable
                key={key}
                role="tab"
                aria-label={t(`common.tabs.${name}`)}
                aria-selected={place === index}
                style={styles.tab}
                onPress={guardPress(() => navigation.navigate(name, undefined, { merge: true }))}
              >
                <TabGlyph name={name} isActive={place === index} />
                <Text
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, place === index && styles.activeLabel]}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
        {shownTab !== 'Settings' && (
          <Pressable
            role="button"
            aria-label={t(isOnNotes ? 'notes.new' : 'events.new')}
            className="active:opacity-70"
            onPress={guardPress(handleAdd)}
          >
            <View style={styles.add}>
              <TabBackdrop style={styles.backdrop} />
              <Icon name="add" size={30} color="ink" />
            </View>
          </Pressable>
        )}
      </View>
    </>
  );
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

const SHEETS = themedSheets((colors) => ({
  bar: { position: 'absolute', left: inset, right: inset, height, flexDirection: 'row', gap },
  backdrop: {
    ...FILL,
    borderRadius: height / 2,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  pill: {
    position: 'absolute',
    top: padding,
    bottom: padding,
    left: padding,
    borderRadius: height / 2,
    backgroundColor: colors.accent,
  },
  tabs: { flex: 1, flexDirection: 'row', padding },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 10, fontWeight: '500', color: colors.mutedStrong },
  activeLabel: { color: colors.onAccent },
  add: { width: height, height, alignItems: 'center', justifyContent: 'center' },
}));
