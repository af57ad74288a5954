export type Clock = () => Date;

/** A timestamp as the database hands them over. Two of them compare as text. */
export function fromNow(clock: Clock, milliseconds = 0): string {
  return new Date(clock().getTime() + milliseconds).toISOString();
}
