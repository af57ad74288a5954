import type { CategoryContent } from "@ondeixo/contract";
import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../../contexts/services-context";
import { useFinder } from "../../hooks/use-finder";
import type { FinderView } from "../../lib/preferences";
import { useAppTheme } from "../../lib/theme";
import { layout } from "../layout";
import { FinderControls } from "./FinderControls";
import { FinderList } from "./FinderList";
import { FinderMap } from "./FinderMap";

export function FinderScreen({ category }: { category: CategoryContent }) {
  const { colors } = useAppTheme();
  const { preferences } = useServices();
  const finder = useFinder(category);
  // Touch events are for a finger, and pointer events for a mouse.
  const { hold, release } = finder.sorting;
  const [view, setView] = useState(preferences.get().finderView ?? "map");

  function changeView(finderView: FinderView) {
    setView(finderView);
    preferences.set({ finderView });
  }

  return (
    <View
      style={[layout.fill, { backgroundColor: colors.background }]}
      onTouchStart={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      onPointerDown={hold}
      onPointerUp={release}
    >
      <FinderControls finder={finder} view={view} onViewChange={changeView} />
      {view === "map" ? (
        <FinderMap key={category.id} finder={finder} />
      ) : (
        <FinderList finder={finder} />
      )}
    </View>
  );
}
