/**
 * Links follow their dates. One whose date no longer exists among the new `exceptions` becomes a link to
 * the series, and `undated` counts those.
 */
export function followLinks(links, exceptions, follow) {
  const cancelled = new Set(
    exceptions.filter(({ kind }) => kind === 'cancelled').map(({ day }) => day),
  );
  const followed = links.map((link) => {
    const day = link.day && follow(link.day);
    return { ...link, day: day && !cancelled.has(day) ? day : null };
  });
  const countDated = (each) => each.filter(({ day }) => day).length;
  return { links: followed, undated: countDated(links) - countDated(followed) };
}
