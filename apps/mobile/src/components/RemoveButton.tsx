import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../hooks/use-change";
import { useOnline } from "../hooks/use-online";
import { Button, IconButton, type ButtonProps } from "./Button";
import { SaveButton } from "./SaveButton";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export type Removal = {
  label: string;
  question: string;
  consequence: string;
  /** What to DELETE. */
  path: string;
  done: string;
  onRemoved?: () => void;
};

/** Deletes something, after asking. */
export function RemoveButton({
  compact,
  icon = "trash-2",
  grow,
  ...removal
}: Removal & Pick<ButtonProps, "icon" | "grow"> & { compact?: boolean }) {
  const [asking, setAsking] = useState(false);
  const button = {
    icon,
    label: removal.label,
    tone: "danger",
    disabled: !useOnline(),
    onPress: () => setAsking(true),
  } as const;
  return (
    <>
      {compact ? <IconButton {...button} /> : <Button mode="tinted" grow={grow} {...button} />}
      {asking && <RemovalSheet {...removal} onClose={() => setAsking(false)} />}
    </>
  );
}

function RemovalSheet({
  label,
  question,
  consequence,
  path,
  done,
  onRemoved,
  onClose,
}: Removal & { onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useChange(
    (api) => api.delete(path).then(onClose).then(onRemoved),
    { done, quiet: true },
  );
  return (
    <Sheet title={question} onClose={onClose}>
      <Text variant="bodyLarge">{consequence}</Text>
      <SaveButton
        tone="danger"
        label={label}
        busy={isPending}
        error={error}
        onPress={() => mutate()}
      />
      <Button mode="plain" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
