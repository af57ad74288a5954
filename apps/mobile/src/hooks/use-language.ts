import type { CategoryContent, Language } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";

export function useLanguage(): Language {
  return useTranslation().i18n.language.startsWith("en") ? "en" : "pt";
}

/** A category's texts in the person's language. */
export function useCategoryText() {
  const language = useLanguage();
  return (category: CategoryContent) => ({
    name: category[`name_${language}`],
    tip: category[`tip_${language}`],
    guidance: (language === "en" && category.guidance_md_en) || category.guidance_md,
  });
}
