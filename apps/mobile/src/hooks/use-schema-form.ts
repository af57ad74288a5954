import { fieldProblems } from "@ondeixo/contract";
import { createFormHook } from "@tanstack/react-form";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { z } from "zod";
import { CategoriesField } from "../components/form/CategoriesField";
import { ChoiceField } from "../components/form/ChoiceField";
import { FormScreen } from "../components/form/FormScreen";
import { HoursField } from "../components/form/HoursField";
import { SiteField } from "../components/form/SiteField";
import { SubmitButton } from "../components/form/SubmitButton";
import { EmailField, PasswordField, TextField } from "../components/form/TextField";
import { fieldContext, formContext } from "../contexts/form-context";
import type { Api } from "../lib/api/client";
import { useChange } from "./use-change";

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    CategoriesField,
    ChoiceField,
    EmailField,
    HoursField,
    PasswordField,
    SiteField,
    TextField,
  },
  formComponents: { FormScreen, SubmitButton },
});

type SchemaFormOptions<Values, Output> = {
  schema: z.ZodType<Output>;
  initial: Values;
  /** `key` is the same for every try of this form, for a create's Idempotency-Key. */
  save: (api: Api, input: Output, key: string) => Promise<unknown>;
  done?: string;
};

/** A form that is checked by the server's own schema. A failed save leaves its contents alone. */
export function useSchemaForm<Values, Output>({
  schema,
  initial,
  save,
  done,
}: SchemaFormOptions<Values, Output>) {
  const [key] = useState(randomUUID);
  const [defaultValues] = useState(initial);
  const change = useChange((api, input: Output) => save(api, input, key), { done, quiet: true });

  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      onChange({ value }) {
        const { error } = schema.safeParse(value);
        return error && { fields: fieldProblems(error) };
      },
    },
    onSubmit: ({ value }) => change.mutateAsync(schema.parse(value)),
  });
  return { form, error: change.error };
}
