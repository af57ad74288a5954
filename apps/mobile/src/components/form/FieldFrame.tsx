import { useStore } from "@tanstack/react-form";
import { use, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFieldContext } from "../../contexts/form-context";
import { RevealContext } from "../../contexts/reveal-context";
import { Text } from "../Text";

type FieldFrameProps = { label: string; hint?: string; error?: string; children: ReactNode };

export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  const frame = useRevealOnFailedSave(error !== undefined);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text variant="labelLarge">{label}</Text>
      {/* Above the field, where the keyboard cannot cover it. */}
      {error && (
        <Text role="alert" tone="danger" strong>
          {error}
        </Text>
      )}
      {children}
      {hint && !error && (
        <Text variant="bodySmall" tone="neutral">
          {hint}
        </Text>
      )}
    </View>
  );
}

function useRevealOnFailedSave(isWrong: boolean) {
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  const finished = useStore(
    useFieldContext().form.store,
    (state) => state.submissionAttempts - Number(state.isSubmitting),
  );
  const handled = useRef(finished);

  useEffect(() => {
    if (finished > handled.current && isWrong && frame.current) reveal(frame.current);
    handled.current = finished;
  }, [finished, isWrong, reveal]);
  return frame;
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
