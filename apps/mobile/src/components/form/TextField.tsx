import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useField } from "../../contexts/form-context";
import { IconButton } from "../Button";
import { FieldFrame } from "./FieldFrame";
import { Input, type InputProps } from "./Input";

const TYPING_PAUSE_MS = 600;

type TextFieldProps = InputProps & {
  hint?: string;
  /** Shows a problem as soon as typing pauses. */
  eager?: boolean;
};

export function TextField({ hint, eager, ...input }: TextFieldProps) {
  const { value, error, change, leave } = useField<string>();

  useEffect(() => {
    if (!eager || !value) return;
    const timer = setTimeout(leave, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [eager, value, leave]);

  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <Input
        value={value}
        invalid={error !== undefined}
        onChangeText={change}
        onBlur={() => value && leave()}
        {...input}
      />
    </FieldFrame>
  );
}

export function EmailField(props: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("account.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Partial<TextFieldProps> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t("account.password")}
      hint={isNew ? t("errors.fields.password_length") : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={shown ? "eye-off" : "eye"}
          label={t(shown ? "account.hide" : "account.show")}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
