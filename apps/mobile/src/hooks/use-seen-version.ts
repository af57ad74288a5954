import { useState } from "react";
import { hasCode } from "../lib/api/request-error";

/**
 * Sends the version that a form was opened with, so that someone else's edit is not overwritten
 * unnoticed. Once the person has been told of it, saving again is their choice and goes through.
 */
export function useSeenVersion(latest: number | undefined) {
  const [opened, setOpened] = useState(latest);
  return <T>(send: (version: number | undefined) => Promise<T>) =>
    send(opened ?? latest).catch((error) => {
      if (hasCode(error, "stale_version")) setOpened(undefined);
      throw error;
    });
}
