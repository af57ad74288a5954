import type { CategoryContent } from "@ondeixo/contract";
import type { ReactNode } from "react";
import { useCategoriesQuery, useCategory } from "../../hooks/use-catalogue";
import { Loaded } from "../Loaded";
import { DeadEndCard } from "../RetryCard";
import { Screen } from "../Screen";

export function WithCategory({
  id,
  children,
}: {
  id: string;
  children: (category: CategoryContent) => ReactNode;
}) {
  const category = useCategory(id);
  return category ? children(category) : <UnknownCategory />;
}

function UnknownCategory() {
  return (
    <Screen title="Ondeixo">
      <Loaded query={useCategoriesQuery()}>{() => <DeadEndCard />}</Loaded>
    </Screen>
  );
}
