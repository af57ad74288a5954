import { useTranslation } from "react-i18next";
import { CompanyForm } from "../../components/company/CompanyForm";
import { WithRecord } from "../../components/form/WithRecord";
import { useCompany } from "../../hooks/use-company";

export default function EditCompanyRoute() {
  const { t } = useTranslation();
  return (
    <WithRecord title={t("company.edit")} query={useCompany()}>
      {(company) => <CompanyForm company={company} />}
    </WithRecord>
  );
}
