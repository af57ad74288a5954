import type { SignedIn } from "@ondeixo/contract";
import { useState } from "react";
import { PasswordReset } from "../components/account/PasswordReset";
import { SignInForm } from "../components/account/SignInForm";
import { useServices } from "../contexts/services-context";
import { useGoBack } from "../hooks/use-go-back";

export default function SignInRoute() {
  const { account } = useServices();
  const goBack = useGoBack();
  const [resetFor, setResetFor] = useState<string>();

  function finish(signedIn: SignedIn) {
    goBack();
    return account.set(signedIn);
  }

  if (resetFor === undefined) return <SignInForm onSignedIn={finish} onForgot={setResetFor} />;
  return (
    <PasswordReset email={resetFor} onSignedIn={finish} onCancel={() => setResetFor(undefined)} />
  );
}
