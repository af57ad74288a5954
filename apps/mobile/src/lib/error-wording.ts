import { ERRORS, type ErrorCode } from "@ondeixo/contract";
import type { TFunction } from "i18next";
import { toRequestError } from "./api/request-error";

export function wordError(t: TFunction, error: unknown): string {
  const { code } = toRequestError(error);
  if (code === "network") return t("errors.network");
  // A newer server may have codes that this release does not know.
  return t(`errors.codes.${Object.hasOwn(ERRORS, code) ? (code as ErrorCode) : "internal"}`);
}
