import { toFieldProblem } from "@ondeixo/contract";
import { createFormHookContexts, useStore, type AnyFieldLikeMeta } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

/** A problem shows once the person has left the field or tried to save, not while they first type. */
export function showsProblem(
  meta: AnyFieldLikeMeta | undefined,
  submissionAttempts: number,
): boolean {
  return meta !== undefined && meta.errors.length > 0 && (meta.isBlurred || submissionAttempts > 0);
}

export function useField<T>() {
  const { t } = useTranslation();
  const field = useFieldContext<T>();
  const attempts = useStore(field.form.store, (state) => state.submissionAttempts);
  const { value, meta } = useStore(field.store, (state) => state);
  const error = showsProblem(meta, attempts)
    ? t(`errors.fields.${toFieldProblem(meta.errors[0])}`)
    : undefined;
  return { value, error, change: field.handleChange, leave: field.handleBlur };
}
