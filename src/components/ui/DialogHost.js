/** Phones draw their own alerts. */
export default function DialogHost() {
  return null;
}
