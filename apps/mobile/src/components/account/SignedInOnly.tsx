import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/use-account";
import { Screen } from "../Screen";
import { SignInPrompt } from "./SignInPrompt";

/** For a screen opened by a link. One whose sign-in ends midway stays, so that its form is kept. */
export function SignedInOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const user = useUser();
  const [admitted, setAdmitted] = useState(false);
  if (user && !admitted) setAdmitted(true);
  if (admitted) return children;
  return (
    <Screen title={t("account.title")}>
      <SignInPrompt icon="user-round" title={t("errors.codes.unauthenticated")} />
    </Screen>
  );
}
