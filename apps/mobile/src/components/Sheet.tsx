import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../lib/theme";
import { IconButton } from "./Button";
import { Footer } from "./Footer";
import { layout } from "./layout";
import { Heading } from "./Text";

type SheetProps = { title: string; onClose: () => void; footer?: ReactNode; children: ReactNode };

/** A panel at the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  // A modal lies above every screen, so it steps aside for one that opens over its own.
  const focused = useIsFocused();

  return (
    <Modal
      visible={focused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[layout.fill, { minHeight: top + 48 }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, { backgroundColor: colors.background, paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Heading style={layout.fill}>{title}</Heading>
            <IconButton icon="x" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <Footer>{footer}</Footer>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { flexDirection: "row", alignItems: "center", padding: 8, paddingLeft: 16 },
  content: { gap: 16, padding: 16, paddingTop: 0 },
});
