import { inviteInputSchema, inviteSchema, type Invite, type Member } from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useInvites, useMembers } from "../../hooks/use-company";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { Button } from "../Button";
import { RowsCard } from "../Card";
import { Loaded } from "../Loaded";
import { RemoveButton } from "../RemoveButton";
import { Row } from "../Row";
import { Section } from "../Section";
import { Sheet } from "../Sheet";

export function Team() {
  const { t } = useTranslation();
  const invites = useInvites().data;
  const [inviting, setInviting] = useState(false);
  return (
    <Section title={t("company.team")}>
      <Loaded query={useMembers()}>
        {(members) => (
          <RowsCard>
            {members.map((member) => (
              <MemberRow key={member.uid} {...member} />
            ))}
            {invites?.map((invite) => (
              <InviteRow key={invite.id} {...invite} />
            ))}
          </RowsCard>
        )}
      </Loaded>
      <Button
        mode="tinted"
        icon="plus"
        label={t("company.invite")}
        onPress={() => setInviting(true)}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Section>
  );
}

function MemberRow({ uid, email, display_name: name, company_role }: Member) {
  const { t } = useTranslation();
  const isManager = company_role === "manager";
  const label = t("form.remove", { name });
  return (
    <Row
      icon="user-round"
      tone="brand"
      title={name}
      tag={t(isManager ? "company.manager" : "company.operator")}
      detail={email}
      trailing={
        !isManager && (
          <RemoveButton
            compact
            label={label}
            question={`${label}?`}
            consequence={t("company.removeConsequence")}
            path={`/company/members/${uid}`}
            done={t("company.removed")}
          />
        )
      }
    />
  );
}

function InviteRow({ id, email }: Invite) {
  const { t } = useTranslation();
  const label = t("company.withdraw");
  return (
    <Row
      icon="mail"
      tone="warning"
      title={email}
      tag={t("company.invited")}
      trailing={
        <RemoveButton
          compact
          label={label}
          question={`${label}?`}
          consequence={t("company.withdrawConsequence", { email })}
          path={`/company/invites/${id}`}
          done={t("company.withdrawn")}
        />
      }
    />
  );
}

function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { form, error } = useSchemaForm({
    schema: inviteInputSchema,
    initial: { email: "" },
    save: (api, invite, key) =>
      api.post("/company/invites", inviteSchema, invite, key).then(onClose),
    done: t("company.invited"),
  });
  return (
    <Sheet title={t("company.invite")} onClose={onClose}>
      <form.AppField name="email">
        {(field) => <field.EmailField autoComplete="off" hint={t("company.inviteHint")} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton icon="send" label={t("form.send")} error={error} />
      </form.AppForm>
    </Sheet>
  );
}
