import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useOnline } from "../../hooks/use-online";
import { useAppTheme } from "../../lib/theme";
import { layout } from "../layout";

export type InputProps = Omit<TextInputProps, "label" | "error"> & {
  label: string;
  invalid?: boolean;
  accessory?: ReactNode;
};

export function Input({ label, invalid, accessory, ...props }: InputProps) {
  const { colors } = useAppTheme();
  const online = useOnline();
  return (
    <View style={layout.row}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={invalid}
        editable={online}
        outlineColor={colors.outline}
        placeholderTextColor={colors.outline}
        style={[
          styles.input,
          props.multiline && styles.tall,
          { backgroundColor: online ? colors.surface : colors.surfaceVariant },
        ]}
        {...props}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  tall: { minHeight: 96 },
});
