import { Platform } from 'react-native';

/** How wide small text runs in the system's font, against Helvetica. San Francisco is the widest. */
export const FONT_WIDTH = Platform.select({ ios: 1.07, android: 1.02, default: 1 });
