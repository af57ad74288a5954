import { PROBLEM_KINDS, problemInputSchema, problemReportSchema } from "@ondeixo/contract";
import { useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { usePoint } from "../../hooks/use-catalogue";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { goBack } from "../../lib/links";
import { Heading } from "../Text";

export function ProblemForm({ pointId, kind = "" }: { pointId: string; kind?: string }) {
  const { t } = useTranslation();
  const name = usePoint(pointId).data?.name;
  const { form, error } = useSchemaForm({
    schema: problemInputSchema,
    initial: { kind, text: "" },
    save: (api, report, key) =>
      api.post(`/points/${encodeURIComponent(pointId)}/reports`, problemReportSchema, report, key),
    done: t("problem.thanks"),
  });
  const aboutHours = useStore(form.store, (state) => state.values.kind === "wrong_hours");

  return (
    <form.AppForm>
      <form.FormScreen
        title={t("problem.title")}
        footer={<form.SubmitButton label={t("form.send")} error={error} />}
        onSaved={goBack}
      >
        {name && <Heading>{name}</Heading>}
        <form.AppField name="kind">
          {(field) => (
            <field.ChoiceField
              label={t("problem.what")}
              options={PROBLEM_KINDS.map((value) => ({
                value,
                title: t(`problem.kinds.${value}`),
              }))}
            />
          )}
        </form.AppField>
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              multiline
              label={t(aboutHours ? "problem.rightHours" : "problem.details")}
              hint={t("problem.whoReads")}
            />
          )}
        </form.AppField>
      </form.FormScreen>
    </form.AppForm>
  );
}
