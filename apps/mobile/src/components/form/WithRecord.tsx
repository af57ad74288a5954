import { useState, type ReactNode } from "react";
import { SignedInOnly } from "../account/SignedInOnly";
import { Loaded, type Loadable } from "../Loaded";
import { Screen } from "../Screen";

type WithRecordProps<T> = {
  title: string;
  query: Loadable<T> & { isFetching: boolean };
  children: (record: T) => ReactNode;
};

/** Waits for a fresh copy of what is to be edited. After that, no failure takes the form away. */
export function WithRecord<T>({ title, query, children }: WithRecordProps<T>) {
  const [record, setRecord] = useState<T>();
  if (query.data !== undefined && query.data !== record && !query.isFetching) setRecord(query.data);
  if (record !== undefined) return children(record);
  return (
    <SignedInOnly>
      <Screen title={title}>
        <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
      </Screen>
    </SignedInOnly>
  );
}
