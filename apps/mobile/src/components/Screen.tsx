import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RevealContext, useReveal } from "../contexts/reveal-context";
import { usePullToRefresh } from "../hooks/use-pull-to-refresh";
import { goBack } from "../lib/links";
import { useAppTheme } from "../lib/theme";
import { IconButton } from "./Button";
import { Footer } from "./Footer";
import { layout } from "./layout";
import { Heading } from "./Text";

type FrameProps = {
  title: string;
  /** A tab's own screen has a large title and no way back. */
  tab?: boolean;
  action?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

const TITLE_MAX_SCALE = 1.5;

export function ScreenFrame({ title, tab, action, footer, children }: FrameProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      style={[layout.fill, { backgroundColor: colors.background, paddingBottom: tab ? 0 : bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, tab && styles.tabHeader, { marginTop: top }]}>
          {!tab && <IconButton icon="arrow-left" label={t("common.back")} onPress={goBack} />}
          <Heading
            level={1}
            variant={tab ? "headlineMedium" : "titleMedium"}
            maxFontSizeMultiplier={TITLE_MAX_SCALE}
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </Heading>
          {action}
        </View>
        {children}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({
  onRefresh,
  children,
  ...frame
}: FrameProps & { onRefresh?: () => Promise<unknown> }) {
  const { scrollerRef, contentRef, reveal } = useReveal();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ref={scrollerRef}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 56,
    paddingLeft: 4,
    paddingRight: 16,
  },
  tabHeader: { paddingLeft: 16, paddingTop: 16, paddingBottom: 8, minHeight: 72 },
  content: { gap: 16, padding: 16, paddingTop: 8, paddingBottom: 24 },
});
