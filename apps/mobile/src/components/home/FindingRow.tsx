import { ADVICE } from "@ondeixo/guide";
import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { memo } from "react";
import type { Finding } from "../../hooks/use-item-search";
import { useCategoryText, useLanguage } from "../../hooks/use-language";
import { adviceLook } from "../../lib/advice-look";
import { iconOf } from "../../lib/icons";
import { Row } from "../Row";

/** A thing and where it goes. The best answer also gives the one instruction that matters most. */
export const FindingRow = memo(function FindingRow({
  term,
  category,
  advice,
  best,
}: Finding & { best: boolean }) {
  const language = useLanguage();
  const textOf = useCategoryText();

  if (advice) {
    const { title, summary } = ADVICE[advice];
    return (
      <Row
        {...adviceLook(advice)}
        title={upperFirst(term ?? title[language])}
        detail={summary[language]}
        onPress={() => router.navigate(`/advice/${advice}`)}
      />
    );
  }
  if (!category) return null;

  const { name, tip } = textOf(category);
  const title = upperFirst(term ?? name);
  return (
    <Row
      icon={iconOf(category)}
      tone={category.group}
      title={title}
      tag={title === name ? undefined : name}
      detail={best ? tip : undefined}
      onPress={() => router.navigate(`/categories/${category.id}`)}
    />
  );
});
