import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONTS, useAppTheme } from "../lib/theme";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";

type SearchBoxProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchBox({ label, ...input }: SearchBoxProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card style={styles.box}>
      <Icon name="search" size={22} tone="brand" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { color: colors.onSurface }]}
        {...input}
      />
      {input.value !== "" && (
        <IconButton icon="x" label={t("common.clear")} onPress={() => input.onChangeText("")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", padding: 0, paddingLeft: 16, paddingRight: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
