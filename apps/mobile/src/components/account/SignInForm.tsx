import {
  signInSchema,
  signUpSchema,
  signedInSchema,
  type SignIn,
  type SignedIn,
} from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { Segments } from "../Segments";
import { Text } from "../Text";

const MODES = ["signIn", "signUp"] as const;

type SignInFormProps = {
  onSignedIn: (signedIn: SignedIn) => Promise<void>;
  onForgot: (email: string) => void;
};

export function SignInForm({ onSignedIn, onForgot }: SignInFormProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>("signIn");
  const isNew = mode === "signUp";
  const { form, error } = useSchemaForm({
    schema: isNew ? signUpSchema : signInSchema,
    initial: { display_name: "", email: "", password: "" },
    save: (api, person: SignIn) =>
      api.post(isNew ? "/auth/signup" : "/auth/login", signedInSchema, person).then(onSignedIn),
  });

  function switchTo(next: typeof mode) {
    setMode(next);
    // The text stays, and the other mode's complaints go.
    for (const name of ["display_name", "password"] as const)
      form.setFieldMeta(name, (meta) => ({ ...meta, errorMap: {} }));
  }

  return (
    <form.AppForm>
      <Screen
        title={t("account.title")}
        footer={<form.SubmitButton label={t(`account.${mode}`)} error={error} />}
      >
        <Text variant="bodyLarge" tone="neutral">
          {t("account.why")}
        </Text>
        <Segments
          label={t("account.title")}
          options={MODES.map((value) => ({ value, label: t(`account.${value}`) }))}
          value={mode}
          onChange={switchTo}
        />
        {isNew && (
          <form.AppField name="display_name">
            {(field) => (
              <field.TextField
                label={t("account.name")}
                autoComplete="name"
                autoCapitalize="words"
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="email">{(field) => <field.EmailField />}</form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              isNew={isNew}
              enterKeyHint="go"
              onSubmitEditing={() => form.state.isSubmitting || form.handleSubmit().catch(() => {})}
            />
          )}
        </form.AppField>
        {!isNew && (
          <Button
            mode="plain"
            label={t("account.forgot")}
            onPress={() => onForgot(form.state.values.email)}
          />
        )}
      </Screen>
    </form.AppForm>
  );
}
