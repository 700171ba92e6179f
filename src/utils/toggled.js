export const toggled = (list, item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];

/** As `toggled`, for a list that needs an item: the last one stays. */
export const toggledButOne = (list, item) =>
  list.length === 1 && list[0] === item ? list : toggled(list, item);
