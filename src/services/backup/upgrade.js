const toSchema2 = (data) => ({
  ...data,
  events: data.events?.map?.((event) => ({
    ...event,
    recurrenceRule: null,
    meetingId: null,
    uid: null,
  })),
});

const toSchema3 = (data) => ({ ...data, importedMeetings: [] });

/** Upgrade N takes the data of schema N to N + 1. It runs before any check, so it trusts nothing. */
const UPGRADES = [toSchema2, toSchema3];

export const upgradeData = (data, version) =>
  UPGRADES.slice(version - 1).reduce((older, upgrade) => upgrade(older), data ?? {});
