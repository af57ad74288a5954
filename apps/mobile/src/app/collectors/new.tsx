import { SignedInOnly } from "../../components/account/SignedInOnly";
import { CollectorForm } from "../../components/company/CollectorForm";

export default function NewCollectorRoute() {
  return (
    <SignedInOnly>
      <CollectorForm />
    </SignedInOnly>
  );
}
