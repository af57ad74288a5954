import { useStore, type AnyFieldLikeMeta } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { showsProblem, useFormContext } from "../../contexts/form-context";
import { Notice } from "../Notice";
import { SaveButton, type SaveButtonProps } from "../SaveButton";

export function SubmitButton({ disabled, ...button }: SaveButtonProps) {
  const { t } = useTranslation();
  const form = useFormContext();
  const { fieldMeta, submissionAttempts, isSubmitting } = useStore(form.store, (state) => state);
  const blocked = Object.values<AnyFieldLikeMeta | undefined>(fieldMeta).some((meta) =>
    showsProblem(meta, submissionAttempts),
  );
  // A failed save comes back through the `error` prop.
  const submit = () => form.handleSubmit().catch(() => {});

  return (
    <>
      {blocked && submissionAttempts > 0 && (
        <Notice tone="danger" icon="circle-alert" text={t("errors.codes.invalid_input")} />
      )}
      <SaveButton busy={isSubmitting} disabled={disabled || blocked} onPress={submit} {...button} />
    </>
  );
}
