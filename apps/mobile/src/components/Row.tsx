import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../lib/icons";
import type { Tone } from "../lib/theme";
import { Icon, IconDisc } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type RowProps = TouchableProps & {
  title: string;
  /** A second line, in the row's colour. */
  tag?: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
};

export function Row({ title, tag, detail, icon, tone, trailing, ...props }: RowProps) {
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text variant="labelLarge">{title}</Text>
        {tag && (
          <Text variant="labelMedium" tone={tone}>
            {tag}
          </Text>
        )}
        {detail ? (
          <Text variant="bodySmall" tone="neutral">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

/** One of a few choices. */
export function RadioRow({ selected, ...props }: RowProps & { selected: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? "circle-check" : "circle"}
          size={22}
          tone={selected ? "brand" : "neutral"}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
