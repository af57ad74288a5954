import { deleteAccountSchema } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useSignOut, useUser } from "../../hooks/use-account";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { Notice } from "../Notice";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isManager = useUser()?.company_role === "manager";
  const signOut = useSignOut();
  const { form, error } = useSchemaForm({
    schema: deleteAccountSchema,
    initial: { password: "" },
    save: (api, proof) => api.delete("/me", proof).then(signOut),
    done: t("account.deleted"),
  });
  return (
    <Sheet title={t("account.deleteQuestion")} onClose={onClose}>
      <Text variant="bodyLarge">{t("account.deleteConsequence")}</Text>
      {isManager && <Notice icon="triangle-alert" text={t("account.deleteCompanyToo")} />}
      <form.AppField name="password">{(field) => <field.PasswordField />}</form.AppField>
      <form.AppForm>
        <form.SubmitButton tone="danger" label={t("account.delete")} error={error} />
      </form.AppForm>
    </Sheet>
  );
}
