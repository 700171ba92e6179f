/** A date in its circle: accent-filled when selected, and bold accent for today. */
export function dayNumberStyles(colors) {
  const number = {
    minWidth: 30,
    lineHeight: 30,
    borderRadius: 20,
    overflow: 'hidden',
    textAlign: 'center',
    fontSize: 15,
    color: colors.ink,
  };
  return {
    number,
    today: { ...number, fontWeight: '800', color: colors.link },
    selected: {
      ...number,
      fontWeight: '700',
      color: colors.onAccent,
      backgroundColor: colors.accent,
    },
  };
}
