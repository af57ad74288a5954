import { fold } from "@ondeixo/rules";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCategories } from "../../hooks/use-catalogue";
import { RowsCard } from "../Card";
import { CategoryRow } from "../category/CategoryRow";
import { MessageCard } from "../MessageCard";
import { CategoryGrid } from "./CategoryGrid";

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const found = useCategories().filter(({ name_pt, name_en }) =>
    fold(`${name_pt} ${name_en}`).includes(fold(query)),
  );
  if (found.length === 0) {
    return (
      <>
        <MessageCard
          icon="search-x"
          title={t("home.noMatch", { query })}
          hint={t("home.noMatchHint")}
        />
        <CategoryGrid />
      </>
    );
  }
  return (
    <RowsCard>
      {found.map((category) => (
        <CategoryRow
          key={category.id}
          category={category}
          onPress={() => router.push(`/categories/${category.id}`)}
        />
      ))}
    </RowsCard>
  );
}
