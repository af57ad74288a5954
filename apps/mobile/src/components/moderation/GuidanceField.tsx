import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useField } from "../../contexts/form-context";
import { Button } from "../Button";
import { TextField } from "../form/TextField";
import { Markdown } from "../guide/Markdown";
import { Sheet } from "../Sheet";

export function GuidanceField() {
  const { t } = useTranslation();
  const { value } = useField<string>();
  const [previewing, setPreviewing] = useState(false);
  return (
    <>
      <TextField
        multiline
        numberOfLines={8}
        label={t("moderation.guidance")}
        hint={t("moderation.guidanceHint")}
      />
      <Button
        mode="tinted"
        icon="eye"
        label={t("moderation.preview")}
        disabled={!value}
        onPress={() => setPreviewing(true)}
      />
      {previewing && (
        <Sheet title={t("moderation.preview")} onClose={() => setPreviewing(false)}>
          <Markdown source={value} />
        </Sheet>
      )}
    </>
  );
}
