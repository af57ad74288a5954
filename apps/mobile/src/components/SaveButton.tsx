import { useTranslation } from "react-i18next";
import { useOnline } from "../hooks/use-online";
import { wordError } from "../lib/error-wording";
import { Button, type ButtonProps } from "./Button";
import { Notice } from "./Notice";
import { OfflineNotice } from "./OfflineNotice";

export type SaveButtonProps = ButtonProps & { error: unknown };

/** A button that writes to the server, with the reason above it when it cannot or could not. */
export function SaveButton({ error, disabled, ...button }: SaveButtonProps) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <OfflineNotice />
      {online && error !== null && (
        <Notice tone="danger" icon="circle-alert" text={wordError(t, error)} />
      )}
      <Button disabled={disabled || !online} {...button} />
    </>
  );
}
