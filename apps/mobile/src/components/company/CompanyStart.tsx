import { companySchema, joinSchema, newCompanySchema } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/use-language";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { Card } from "../Card";
import { layout } from "../layout";
import { Heading } from "../Text";

export function JoinCompany() {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: joinSchema,
    initial: { code: "" },
    save: (api, invite) => api.post("/company/membership", companySchema, invite),
  });
  return (
    <Card style={layout.loose}>
      <Heading>{t("company.haveInvite")}</Heading>
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label={t("company.inviteCode")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t("company.join")} error={error} />
      </form.AppForm>
    </Card>
  );
}

export function CreateCompany() {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: newCompanySchema,
    initial: { name: "", report_language: useLanguage() },
    save: (api, company, key) => api.post("/company", companySchema, company, key),
  });
  return (
    <Card style={layout.loose}>
      <Heading>{t("company.runOne")}</Heading>
      <form.AppField name="name">
        {(field) => <field.TextField label={t("company.name")} autoCapitalize="words" />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton mode="tinted" label={t("company.create")} error={error} />
      </form.AppForm>
    </Card>
  );
}
