import type { CategoryContent } from "@ondeixo/contract";
import type { ComponentProps } from "react";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { Chip } from "../Chip";

type CategoryChipProps = Partial<ComponentProps<typeof Chip>> & { category: CategoryContent };

export function CategoryChip({ category, ...props }: CategoryChipProps) {
  const { name } = useCategoryText()(category);
  return <Chip label={name} icon={iconOf(category)} tone={category.group} {...props} />;
}
