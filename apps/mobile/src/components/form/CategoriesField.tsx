import type { CategoryContent } from "@ondeixo/contract";
import { isFortaleza, isOfferedIn, type Municipality } from "@ondeixo/rules";
import { xor } from "es-toolkit/array";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useField } from "../../contexts/form-context";
import { useCategories } from "../../hooks/use-catalogue";
import { useCategoryText } from "../../hooks/use-language";
import { Button } from "../Button";
import { CategoryChip } from "../category/CategoryChip";
import { CategoryChoices } from "../category/CategoryChoices";
import { Chip } from "../Chip";
import { layout } from "../layout";
import { Sheet } from "../Sheet";
import { FieldFrame } from "./FieldFrame";

/** With a municipality, it offers only the categories that are allowed there. */
export function CategoriesField({
  label,
  municipality,
}: {
  label: string;
  municipality?: Municipality;
}) {
  const { t } = useTranslation();
  const textOf = useCategoryText();
  const categories = useCategories();
  const { value: ids, error, change } = useField<string[]>();
  const [choosing, setChoosing] = useState(false);

  const isOffered = (category: CategoryContent) =>
    !municipality || isOfferedIn(municipality, category);
  const chosen = categories.filter(({ id }) => ids.includes(id));
  const outsideNote =
    municipality && !isFortaleza(municipality) ? t("errors.fields.category_outside") : undefined;
  const toggle = (id: string) => change(xor(ids, [id]));
  const close = () => setChoosing(false);

  return (
    <FieldFrame
      label={label}
      hint={outsideNote}
      error={chosen.every(isOffered) ? error : outsideNote}
    >
      <View style={layout.wrap}>
        {chosen.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            icon="x"
            tone={isOffered(category) ? category.group : "danger"}
            aria-label={t("form.remove", { name: textOf(category).name })}
            onPress={() => toggle(category.id)}
          />
        ))}
        <Chip icon="plus" label={t("form.chooseMaterials")} onPress={() => setChoosing(true)} />
      </View>
      {choosing && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t("form.done")} onPress={close} />}
        >
          <CategoryChoices
            role="checkbox"
            categories={categories.filter(isOffered)}
            chosenIds={ids}
            onPress={toggle}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
