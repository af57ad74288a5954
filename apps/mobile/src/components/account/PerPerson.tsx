import { Fragment, useState, type ReactNode } from "react";
import { useUser } from "../../hooks/use-account";

/** Starts a screen afresh when a different person signs in, so they see nothing of the last. */
export function PerPerson({ children }: { children: ReactNode }) {
  const uid = useUser()?.uid;
  const [last, setLast] = useState({ uid, key: 0 });
  if (uid && uid !== last.uid) setLast({ uid, key: last.key + (last.uid ? 1 : 0) });
  return <Fragment key={last.key}>{children}</Fragment>;
}
