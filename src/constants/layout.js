export const TAB_BAR = { height: 62, padding: 4, inset: 25, gap: 16, slideMs: 240 };

export const UNDO_BAR_HEIGHT = 46;

/** On a wide window the app sits in a centred column. */
export const MAX_APP_WIDTH = 520;

/**
 * Text in fixed grids grows with the system setting only as far as its cell allows. Android leaves
 * `lineHeight` out of `maxFontSizeMultiplier`, so text whose lines must fit scales itself.
 */
export const DENSE_FONT_SCALE = 1.3;

/** The height of an hour in the week and day views, and how far a pinch can take it. */
export const HOUR_HEIGHT = { usual: 60, min: 40, max: 160 };
