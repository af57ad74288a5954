import type { CollectorStatus } from "@ondeixo/contract";
import { fold } from "@ondeixo/rules";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useCollectors, useCompany } from "../../hooks/use-company";
import { useNow } from "../../hooks/use-now";
import { useOnline } from "../../hooks/use-online";
import { usePullToRefresh } from "../../hooks/use-pull-to-refresh";
import { Button, IconButton } from "../Button";
import { layout } from "../layout";
import { Loaded } from "../Loaded";
import { MessageCard } from "../MessageCard";
import { Notice } from "../Notice";
import { ScreenFrame } from "../Screen";
import { SearchBox } from "../SearchBox";
import { Text } from "../Text";
import { CollectorCard } from "./CollectorCard";
import { StatusCounts } from "./StatusCounts";

export function Dashboard({ isManager }: { isManager: boolean }) {
  const { t } = useTranslation();
  const name = useCompany().data?.name;
  const query = useCollectors();
  const now = useNow();
  const online = useOnline();
  const refreshControl = usePullToRefresh(query.refetch);
  const [filter, setFilter] = useState<CollectorStatus>();
  const [search, setSearch] = useState("");

  const shown = useMemo(() => {
    const wanted = fold(search);
    return query.data?.filter(
      ({ status, label }) =>
        status === (filter ?? status) && (!wanted || fold(label).includes(wanted)),
    );
  }, [query.data, filter, search]);

  const header = (
    <View style={layout.stack}>
      <Text variant="titleMedium" tone="neutral">
        {name ?? " "}
      </Text>
      <Loaded query={query}>
        {(collectors) =>
          collectors.length === 0 ? (
            <MessageCard
              icon="container"
              title={t("collector.none")}
              hint={t(isManager ? "collector.noneManager" : "collector.noneOperator")}
            />
          ) : (
            <>
              <StatusCounts collectors={collectors} filter={filter} onFilter={setFilter} />
              <SearchBox label={t("collector.search")} value={search} onChangeText={setSearch} />
              {shown?.length === 0 && (
                <Notice icon="search-x" tone="neutral" text={t("collector.noMatch")} />
              )}
            </>
          )
        }
      </Loaded>
    </View>
  );

  return (
    <ScreenFrame
      tab
      title={t("collector.title")}
      action={
        <IconButton
          raised
          icon="settings"
          label={t("company.settings")}
          onPress={() => router.navigate("/company/settings")}
        />
      }
      footer={
        isManager && (
          <Button
            mode="tinted"
            icon="plus"
            label={t("collector.add")}
            disabled={!online}
            onPress={() => router.navigate("/collectors/new")}
          />
        )
      }
    >
      <FlatList
        data={shown}
        renderItem={({ item }) => <CollectorCard collector={item} now={now} />}
        ListHeaderComponent={header}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, padding: 16, paddingTop: 0 } });
