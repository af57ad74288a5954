import { collectorInputSchema, collectorSchema, type Collector } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { goBack } from "../../lib/links";
import { withConfirmedPin, type Site } from "../../lib/site";

const schema = collectorInputSchema
  .pick({ label: true, category_ids: true })
  .extend({
    site: withConfirmedPin(
      collectorInputSchema.pick({ address: true, lat: true, lon: true }).loose(),
    ),
  })
  .transform(({ site: { address, lat, lon }, ...rest }) => ({ ...rest, address, lat, lon }));

export function CollectorForm({ collector }: { collector?: Collector }) {
  const { t } = useTranslation();
  const { label = "", category_ids = [], address, lat, lon } = collector ?? {};
  const site: Site = { address: address ?? "", pinnedFor: address ?? "", lat, lon };
  const { form, error } = useSchemaForm({
    schema,
    initial: { label, category_ids, site },
    done: t("collector.saved"),
    save: (api, input, key) =>
      collector
        ? api.put(`/collectors/${collector.id}`, collectorSchema, input)
        : api.post("/collectors", collectorSchema, input, key),
  });

  return (
    <form.AppForm>
      <form.FormScreen
        title={t(collector ? "collector.edit" : "collector.add")}
        footer={<form.SubmitButton label={t("form.save")} error={error} />}
        onSaved={goBack}
      >
        <form.AppField name="label">
          {(field) => (
            <field.TextField label={t("collector.label")} hint={t("collector.labelHint")} />
          )}
        </form.AppField>
        <form.AppField name="site">
          {(field) => <field.SiteField label={t("collector.address")} />}
        </form.AppField>
        <form.AppField name="category_ids">
          {(field) => <field.CategoriesField label={t("point.accepts")} />}
        </form.AppField>
      </form.FormScreen>
    </form.AppForm>
  );
}
