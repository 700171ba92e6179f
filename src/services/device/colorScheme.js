/** On phones NativeWind follows the system by itself. */
export function applyColorScheme() {}
