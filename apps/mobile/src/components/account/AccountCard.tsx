import type { User } from "@ondeixo/contract";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut, useUser } from "../../hooks/use-account";
import { RowsCard } from "../Card";
import { ModerationRow } from "../moderation/ModerationRow";
import { Row } from "../Row";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

export function AccountCard() {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <SignedInCard user={user} />;
  return (
    <RowsCard>
      <Row
        icon="log-in"
        title={t("account.signIn")}
        detail={t("account.signInDetail")}
        onPress={() => router.navigate("/sign-in")}
      />
    </RowsCard>
  );
}

function SignedInCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <RowsCard>
        <Row icon="user-round" title={user.display_name} detail={user.email} />
        {user.is_moderator && <ModerationRow />}
        <Row icon="log-out" tone="neutral" title={t("account.signOut")} onPress={signOut} />
        <Row
          icon="user-round-x"
          tone="danger"
          title={t("account.delete")}
          onPress={() => setDeleting(true)}
        />
      </RowsCard>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
