import { useStore } from "@tanstack/react-form";
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormContext } from "../../contexts/form-context";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { Sheet } from "../Sheet";

type FormScreenProps = {
  title: string;
  footer: ReactNode;
  onSaved: () => void;
  children: ReactNode;
};

/** A form's own screen. It asks before changes are thrown away. */
export function FormScreen({ onSaved, children, ...frame }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useFormContext();
  const saved = useStore(store, (state) => state.isSubmitSuccessful);
  const changed = useStore(store, (state) => !state.isDefaultValue);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const closeQuestion = () => setLeaving(undefined);

  usePreventRemove(changed && !saved, ({ data }) => setLeaving(data.action));

  // In an effect, so that the question above has been switched off by the time the screen goes.
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  return (
    <Screen {...frame}>
      {children}
      {leaving && (
        <Sheet title={t("form.discardTitle")} onClose={closeQuestion}>
          <Button label={t("form.keepEditing")} onPress={closeQuestion} />
          <Button
            mode="tinted"
            tone="danger"
            label={t("form.discard")}
            onPress={() => {
              closeQuestion();
              navigation.dispatch(leaving);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
