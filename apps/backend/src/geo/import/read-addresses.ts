import { readText } from "../../files/read-text";
import { parseAddresses } from "./parse-addresses";

const MAX_MEGABYTES = 100;

export async function readAddresses(path: string) {
  return parseAddresses(await readText(path, MAX_MEGABYTES), path);
}
