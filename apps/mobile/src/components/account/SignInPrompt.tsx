import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { MessageCard } from "../MessageCard";

/** What a tab is for, to someone who is signed out. */
export function SignInPrompt(message: ComponentProps<typeof MessageCard>) {
  const { t } = useTranslation();
  return (
    <MessageCard {...message}>
      <Button
        icon="log-in"
        label={t("account.signIn")}
        onPress={() => router.navigate("/sign-in")}
      />
    </MessageCard>
  );
}
