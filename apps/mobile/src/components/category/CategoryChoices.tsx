import type { CategoryContent } from "@ondeixo/contract";
import { View } from "react-native";
import { layout } from "../layout";
import { CategoryChip } from "./CategoryChip";
import { CategoryGroups, HAZARDOUS_FIRST } from "./CategoryGroups";

type CategoryChoicesProps = {
  role: "radio" | "checkbox";
  categories: CategoryContent[];
  chosenIds: string[];
  onPress: (id: string) => void;
};

export function CategoryChoices({ role, categories, chosenIds, onPress }: CategoryChoicesProps) {
  return (
    <CategoryGroups categories={categories} order={HAZARDOUS_FIRST}>
      {(members) => (
        <View style={layout.wrap}>
          {members.map((category) => (
            <CategoryChip
              key={category.id}
              role={role}
              category={category}
              checked={chosenIds.includes(category.id)}
              onPress={() => onPress(category.id)}
            />
          ))}
        </View>
      )}
    </CategoryGroups>
  );
}
