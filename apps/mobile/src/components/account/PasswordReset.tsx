import {
  resetConfirmSchema,
  resetRequestSchema,
  signedInSchema,
  type SignedIn,
} from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/use-language";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { nothing } from "../../lib/api/client";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { Text } from "../Text";

type StepProps = { email: string; onCancel: () => void };
type PasswordResetProps = StepProps & { onSignedIn: (signedIn: SignedIn) => Promise<void> };

export function PasswordReset({ email, onSignedIn, onCancel }: PasswordResetProps) {
  const [step, setStep] = useState({ email, sent: false });
  return step.sent ? (
    <NewPassword
      email={step.email}
      onSignedIn={onSignedIn}
      onCancel={() => setStep({ ...step, sent: false })}
    />
  ) : (
    <AskForCode
      email={step.email}
      onSent={(to) => setStep({ email: to, sent: true })}
      onCancel={onCancel}
    />
  );
}

function AskForCode({ email, onSent, onCancel }: StepProps & { onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: resetRequestSchema,
    initial: { email, language: useLanguage() },
    save: (api, request) =>
      api.post("/auth/reset-request", nothing, request).then(() => onSent(request.email)),
  });
  return (
    <form.AppForm>
      <Screen
        title={t("account.resetTitle")}
        footer={<form.SubmitButton label={t("account.sendCode")} error={error} />}
      >
        <Text variant="bodyLarge" tone="neutral">
          {t("account.resetHow")}
        </Text>
        <form.AppField name="email">{(field) => <field.EmailField />}</form.AppField>
        <Button mode="plain" label={t("account.remembered")} onPress={onCancel} />
      </Screen>
    </form.AppForm>
  );
}

function NewPassword({ email, onSignedIn, onCancel }: PasswordResetProps) {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: resetConfirmSchema,
    initial: { email, code: "", password: "" },
    done: t("account.passwordChanged"),
    async save(api, reset) {
      await api.post("/auth/reset-confirm", nothing, reset);
      await api.post("/auth/login", signedInSchema, reset).then(onSignedIn);
    },
  });
  return (
    <form.AppForm>
      <Screen
        title={t("account.resetTitle")}
        footer={<form.SubmitButton label={t("account.savePassword")} error={error} />}
      >
        <Text variant="bodyLarge" tone="neutral">
          {t("account.codeSent", { email })}
        </Text>
        <form.AppField name="code">
          {(field) => (
            <field.TextField
              label={t("account.code")}
              autoComplete="one-time-code"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => <field.PasswordField isNew label={t("account.newPassword")} />}
        </form.AppField>
        <Button mode="plain" label={t("account.noCode")} onPress={onCancel} />
      </Screen>
    </form.AppForm>
  );
}
