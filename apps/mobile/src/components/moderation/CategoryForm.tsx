import {
  GROUPS,
  categoryContentSchema,
  categoryEditSchema,
  type Category,
} from "@ondeixo/contract";
import { fold } from "@ondeixo/rules";
import { useStore } from "@tanstack/react-form";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { goBack } from "../../lib/links";
import { RemoveButton } from "../RemoveButton";
import { Heading } from "../Text";
import { GuidanceField } from "./GuidanceField";
import { IconField } from "./IconField";

const BLANK = {
  name_pt: "",
  name_en: "",
  group: "other",
  icon: "recycle",
  tip_pt: "",
  tip_en: "",
  guidance_md: "",
  guidance_md_en: "",
};

const LANGUAGES = [
  { heading: "Português", name: "name_pt", tip: "tip_pt", guidance: "guidance_md" },
  { heading: "English", name: "name_en", tip: "tip_en", guidance: "guidance_md_en" },
] as const;

const idFrom = (name: string) =>
  fold(name)
    .replace(/^(?![a-z].)/, "id ")
    .replaceAll(" ", "-")
    .slice(0, 40);

export function CategoryForm({ category }: { category?: Category }) {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: categoryEditSchema,
    initial: { ...BLANK, ...(category && categoryEditSchema.parse(category)) },
    done: t("form.saved"),
    save: (api, edit) =>
      category
        ? api.put(`/categories/${category.id}`, categoryContentSchema, edit)
        : api.post("/categories", categoryContentSchema, { ...edit, id: idFrom(edit.name_en) }),
  });
  const unchanged = useStore(form.store, (state) => state.isDefaultValue);

  return (
    <form.AppForm>
      <form.FormScreen
        title={t(category ? "moderation.editCategory" : "moderation.addCategory")}
        footer={<form.SubmitButton label={t("form.save")} error={error} />}
        onSaved={goBack}
      >
        {LANGUAGES.map(({ heading, name, tip, guidance }) => (
          <Fragment key={name}>
            <Heading>{heading}</Heading>
            <form.AppField name={name}>
              {(field) => <field.TextField label={t("moderation.name")} />}
            </form.AppField>
            <form.AppField name={tip}>
              {(field) => <field.TextField label={t("moderation.tip")} />}
            </form.AppField>
            <form.AppField name={guidance}>{() => <GuidanceField />}</form.AppField>
          </Fragment>
        ))}
        <form.AppField name="group">
          {(field) => (
            <field.ChoiceField
              label={t("moderation.group")}
              options={GROUPS.map((value) => ({ value, title: t(`home.groups.${value}`) }))}
            />
          )}
        </form.AppField>
        <form.AppField name="icon">{() => <IconField />}</form.AppField>
        {category?.point_count === 0 && unchanged && (
          <RemoveButton
            label={t("common.delete")}
            question={t("common.deleteQuestion", { name: category.name_pt })}
            consequence={t("moderation.deleteCategory")}
            path={`/categories/${category.id}`}
            done={t("moderation.categoryDeleted")}
            onRemoved={goBack}
          />
        )}
      </form.FormScreen>
    </form.AppForm>
  );
}
