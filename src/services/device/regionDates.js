import { getLocales } from 'expo-localization';

// Intl cannot tell: it gives English in a region that it lacks, such as Brazil, the American order.
const MONTH_FIRST = 'US CA PH PR GU VI AS MP FM MH CN JP KR TW MN HU LT IR'.split(' ');

/** Whether 5/3 is the 5th of March in the phone's region. */
export const writesDayFirst = () => !MONTH_FIRST.includes(getLocales()[0].regionCode);
