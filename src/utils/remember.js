/** `compute`, run once for each key. Its results live as long as the function that this returns. */
export function remember(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}
