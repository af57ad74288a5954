import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useField } from "../../contexts/form-context";
import { CATEGORY_ICONS, iconOf } from "../../lib/icons";
import { useAppTheme } from "../../lib/theme";
import { IconButton } from "../Button";
import { FieldFrame } from "../form/FieldFrame";
import { layout } from "../layout";

export function IconField() {
  const { t } = useTranslation();
  const { soft, ink } = useAppTheme().tones.brand;
  const { value, change } = useField<string>();
  const chosen = { backgroundColor: soft, borderColor: ink, borderWidth: 3 };
  return (
    <FieldFrame label={t("moderation.icon")}>
      <View role="radiogroup" aria-label={t("moderation.icon")} style={layout.wrap}>
        {Object.keys(CATEGORY_ICONS).map((icon) => (
          <IconButton
            key={icon}
            raised
            role="radio"
            aria-checked={icon === value}
            icon={iconOf({ icon })}
            label={icon}
            style={icon === value && chosen}
            onPress={() => change(icon)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
