import { ownPointSchema, type OwnPoint } from "@ondeixo/contract";
import { statusAfterEdit } from "@ondeixo/rules";
import { useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/use-account";
import { useCategories } from "../../hooks/use-catalogue";
import { useDuplicates } from "../../hooks/use-contributions";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useSeenVersion } from "../../hooks/use-seen-version";
import { blankPointValues, pointFormSchema, toPointValues } from "../../lib/point-form";
import { Notice } from "../Notice";

type PointFormProps = { point?: OwnPoint; categoryId?: string; onSaved: () => void };

export function PointForm({ point, categoryId, onSaved }: PointFormProps) {
  const { t } = useTranslation();
  const user = useUser();
  const categories = useCategories();
  const schema = useMemo(() => pointFormSchema(categories), [categories]);
  const withVersion = useSeenVersion(point?.version);

  const { form, error } = useSchemaForm({
    schema,
    initial: point ? toPointValues(point) : blankPointValues(categoryId),
    done: t(point ? "form.saved" : "contribute.submitted"),
    save: (api, input, key) =>
      point
        ? withVersion((version) =>
            api.put(`/points/${point.id}`, ownPointSchema, { ...input, version }),
          )
        : api.post("/points", ownPointSchema, input, key),
  });

  const values = useStore(form.store, (state) => state.values);
  const [duplicate] = useDuplicates(values.site, values.category_ids).filter(
    ({ id }) => id !== point?.id,
  );
  const edit =
    point?.status === "approved" && point.owner_uid === user?.uid && schema.safeParse(values).data;

  const footer = (
    <>
      {edit && statusAfterEdit(point, edit, "owner") === "pending" && (
        <Notice text={t("contribute.backToReview")} />
      )}
      {user ? (
        <form.SubmitButton label={t("form.save")} error={error} />
      ) : (
        <form.SubmitButton
          label={t("contribute.signInToSave")}
          error={null}
          onPress={() => router.navigate("/sign-in")}
        />
      )}
    </>
  );

  return (
    <form.AppForm>
      <form.FormScreen
        title={t(point ? "contribute.edit" : "contribute.add")}
        footer={footer}
        onSaved={onSaved}
      >
        {point?.reject_reason && (
          <Notice text={t("contribute.reason", { reason: point.reject_reason })} />
        )}
        <form.AppField name="name">
          {(field) => <field.TextField label={t("contribute.name")} autoCapitalize="words" />}
        </form.AppField>
        <form.AppField name="site">
          {(field) => <field.SiteField label={t("form.address")} />}
        </form.AppField>
        <form.AppField name="category_ids">
          {(field) => (
            <field.CategoriesField
              label={t("point.accepts")}
              municipality={values.site.municipality}
            />
          )}
        </form.AppField>
        {duplicate && (
          <Notice
            icon="triangle-alert"
            text={t("contribute.duplicate", { name: duplicate.name })}
          />
        )}
        <form.AppField name="hours">
          {(field) => <field.HoursField label={t("hours.title")} />}
        </form.AppField>
        <form.AppField name="phone">
          {(field) => (
            <field.TextField
              eager
              label={t("contribute.phone")}
              inputMode="tel"
              placeholder="(85) 90000-0000"
            />
          )}
        </form.AppField>
        <form.AppField name="note">
          {(field) => (
            <field.TextField
              multiline
              label={t("contribute.note")}
              hint={t("contribute.noteHint")}
            />
          )}
        </form.AppField>
      </form.FormScreen>
    </form.AppForm>
  );
}
