import { rejectionSchema, type PendingPoint } from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChange } from "../../hooks/use-change";
import { judgePoint } from "../../hooks/use-moderation";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { hasCode } from "../../lib/api/request-error";
import { Button } from "../Button";
import { layout } from "../layout";
import { Notice } from "../Notice";
import { SaveButton } from "../SaveButton";

export function Verdict({ point, onClose }: { point: PendingPoint; onClose: () => void }) {
  const { t } = useTranslation();
  const [rejecting, setRejecting] = useState(false);
  const approval = useChange((api) => judgePoint(api, point, "approve").then(onClose), {
    done: t("moderation.approved"),
    quiet: true,
  });
  const { form, error } = useSchemaForm({
    schema: rejectionSchema,
    initial: { version: point.version, reason: "" },
    save: (api, { reason }) => judgePoint(api, point, "reject", reason).then(onClose),
    done: t("moderation.rejected"),
  });

  if (hasCode(error ?? approval.error, "stale_version")) {
    return (
      <>
        <Notice text={t("moderation.changed")} />
        <Button label={t("moderation.backToQueue")} onPress={onClose} />
      </>
    );
  }
  if (rejecting) {
    return (
      <form.AppForm>
        <form.AppField name="reason">
          {(field) => (
            <field.TextField
              autoFocus
              label={t("moderation.reason")}
              hint={t("moderation.reasonHint")}
            />
          )}
        </form.AppField>
        <form.SubmitButton tone="danger" label={t("moderation.reject")} error={error} />
        <Button mode="plain" label={t("common.cancel")} onPress={() => setRejecting(false)} />
      </form.AppForm>
    );
  }
  return (
    <View style={layout.stack}>
      <SaveButton
        icon="check"
        label={t("moderation.approve")}
        busy={approval.isPending}
        error={approval.error}
        onPress={() => approval.mutate()}
      />
      <Button
        mode="tinted"
        tone="danger"
        icon="x"
        label={t("moderation.reject")}
        onPress={() => setRejecting(true)}
      />
    </View>
  );
}
