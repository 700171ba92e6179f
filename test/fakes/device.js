/** The phone's clock and zone. Time stands still until a test moves it. */
export const device = {
  now: 0,
  zone: 'Europe/Berlin',
  reset() {
    this.now = Date.parse('2027-01-06T12:00:00+01:00');
    this.zone = 'Europe/Berlin';
    this.is24Hour = true;
    this.region = 'GB';
  },
};

export const localization = {
  getCalendars: () => [
    { timeZone: device.zone, firstWeekday: 2, uses24hourClock: device.is24Hour },
  ],
  getLocales: () => [{ languageCode: 'en', languageRegionCode: 'GB', regionCode: device.region }],
};
