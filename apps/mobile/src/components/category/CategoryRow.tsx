import type { CategoryContent } from "@ondeixo/contract";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { Row } from "../Row";

export function CategoryRow({
  category,
  onPress,
}: {
  category: CategoryContent;
  onPress: () => void;
}) {
  const { name, tip } = useCategoryText()(category);
  return (
    <Row
      icon={iconOf(category)}
      tone={category.group}
      title={name}
      detail={tip}
      onPress={onPress}
    />
  );
}
