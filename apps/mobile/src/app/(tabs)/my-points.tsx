import { useTranslation } from "react-i18next";
import { SignInPrompt } from "../../components/account/SignInPrompt";
import { AddPointButton } from "../../components/contribute/AddPointButton";
import { OwnPointCard } from "../../components/contribute/OwnPointCard";
import { Loaded } from "../../components/Loaded";
import { MessageCard } from "../../components/MessageCard";
import { Screen } from "../../components/Screen";
import { useUser } from "../../hooks/use-account";
import { useOwnPoints } from "../../hooks/use-contributions";

export default function MyPointsRoute() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useOwnPoints();
  const empty = (
    <MessageCard icon="map-pinned" title={t("contribute.empty")} hint={t("contribute.purpose")}>
      <AddPointButton />
    </MessageCard>
  );

  return (
    <Screen
      tab
      title={t("common.tabs.myPoints")}
      footer={query.data?.length ? <AddPointButton /> : undefined}
      onRefresh={user && query.refetch}
    >
      {user ? (
        <Loaded query={query}>
          {(points) =>
            points.length > 0
              ? points.map((point) => <OwnPointCard key={point.id} point={point} />)
              : empty
          }
        </Loaded>
      ) : (
        <SignInPrompt
          icon="map-pinned"
          title={t("contribute.invitation")}
          hint={t("contribute.purpose")}
        />
      )}
    </Screen>
  );
}
