import { createContext, use } from "react";

/** A context with no default, and the hook that reads it. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | undefined>(undefined);

  function useValue(): T {
    const value = use(Context);
    if (value === undefined) throw new Error(`${name} is read outside its provider.`);
    return value;
  }
  return [Context, useValue] as const;
}
