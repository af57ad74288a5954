import { Tabs } from "expo-router/js-tabs";
import { PerPerson } from "../../components/account/PerPerson";
import { TabBar } from "../../components/TabBar";

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PerPerson>{children}</PerPerson>}
    />
  );
}
