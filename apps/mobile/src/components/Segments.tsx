import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../lib/theme";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentsProps<T> = {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

export function Segments<T extends string>({ label, options, value, onChange }: SegmentsProps<T>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            <Text
              strong
              color={chosen ? colors.onPrimary : colors.onSurface}
              style={layout.centred}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    borderRadius: 24,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    margin: -1,
    minWidth: 68,
    paddingHorizontal: 8,
    borderRadius: 24,
  },
});
