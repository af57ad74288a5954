import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "../hooks/use-online";
import { Button } from "./Button";
import { layout } from "./layout";
import { RemoveButton, type Removal } from "./RemoveButton";

type EditAndDeleteProps = Omit<Removal, "label" | "question"> & {
  name: string;
  onEdit: () => void;
};

export function EditAndDelete({ name, onEdit, ...removal }: EditAndDeleteProps) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <View style={layout.wrap}>
      <Button
        grow
        mode="tinted"
        icon="pencil"
        label={t("common.edit")}
        disabled={!online}
        onPress={onEdit}
      />
      <RemoveButton
        grow
        label={t("common.delete")}
        question={t("common.deleteQuestion", { name })}
        {...removal}
      />
    </View>
  );
}
