import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useItemSearch } from "../../hooks/use-item-search";
import { RowsCard } from "../Card";
import { EmergencyCard } from "../emergency/EmergencyCard";
import { layout } from "../layout";
import { Notice } from "../Notice";
import { CategoryGrid } from "./CategoryGrid";
import { FindingRow } from "./FindingRow";

const SHORTEST_QUERY = 2;

/** The answers to a query, or the categories when there are none. */
export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const asked = query.length >= SHORTEST_QUERY;
  const { emergency, findings } = useItemSearch(asked ? query : "");
  const answered = emergency !== undefined || findings.length > 0;

  return (
    <>
      {emergency && <EmergencyCard id={emergency} />}
      {findings.length > 0 && (
        <RowsCard testID="findings">
          {findings.map((finding, index) => (
            <FindingRow key={index} best={index === 0} {...finding} />
          ))}
        </RowsCard>
      )}
      {asked && !answered && (
        <Notice icon="search-x" tone="neutral" text={t("home.noMatch", { query })} />
      )}
      {/* Hidden rather than removed: building the grid again would hold up a keystroke. */}
      <View style={answered ? layout.hidden : layout.loose}>
        <CategoryGrid />
      </View>
    </>
  );
}
