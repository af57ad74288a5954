import type { ReactNode } from "react";
import { hasCode } from "../lib/api/request-error";
import { SavedDataNotice } from "./OfflineNotice";
import { DeadEndCard, RetryCard } from "./RetryCard";
import { Skeleton } from "./Skeleton";

export type Loadable<T> = {
  data: T | undefined;
  error: unknown;
  isError: boolean;
  refetch: () => Promise<unknown>;
};

/** A query's loading, failed, missing and offline states, the same on every screen. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}) {
  if (hasCode(query.error, "not_found")) return <DeadEndCard />;
  if (hasCode(query.error, "forbidden")) return <DeadEndCard forbidden />;
  if (query.data === undefined)
    return query.isError ? <RetryCard onRetry={query.refetch} /> : <Skeleton />;
  return (
    <>
      <SavedDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
