/** The items of a list that commas or line ends separate. A "#" starts a heading, which is skipped. */
export function readList(list: string): string[] {
  return list
    .replace(/#.*/g, "")
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}
