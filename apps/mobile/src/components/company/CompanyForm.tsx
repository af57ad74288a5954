import {
  REPORT_FREQUENCIES,
  companySchema,
  companySettingsSchema,
  type Company,
} from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { LANGUAGE_CHOICES } from "../../i18n";
import { goBack } from "../../lib/links";

export function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: companySettingsSchema,
    initial: company,
    save: (api, settings) => api.put("/company", companySchema, settings),
    done: t("form.saved"),
  });
  const frequencies = REPORT_FREQUENCIES.map((value) => ({
    value,
    title: t(`company.frequencies.${value}`),
    detail: t(`company.frequencyDetails.${value}`),
  }));

  return (
    <form.AppForm>
      <form.FormScreen
        title={t("company.edit")}
        footer={<form.SubmitButton label={t("form.save")} error={error} />}
        onSaved={goBack}
      >
        <form.AppField name="name">
          {(field) => <field.TextField label={t("company.name")} />}
        </form.AppField>
        <form.AppField name="report_email">
          {(field) => <field.EmailField label={t("company.reportEmail")} />}
        </form.AppField>
        <form.AppField name="report_frequency">
          {(field) => <field.ChoiceField label={t("company.frequency")} options={frequencies} />}
        </form.AppField>
        <form.AppField name="report_language">
          {(field) => (
            <field.ChoiceField label={t("company.reportLanguage")} options={LANGUAGE_CHOICES} />
          )}
        </form.AppField>
      </form.FormScreen>
    </form.AppForm>
  );
}
