import { LOOK_ALIKES } from "@ondeixo/guide";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../hooks/use-language";
import { adviceLook } from "../../lib/advice-look";
import { TOUCH_TARGET } from "../../lib/theme";
import { Button } from "../Button";
import { layout } from "../layout";

/** Catches someone who came by the tile with a thing that these points do not take. */
export function LookAlikes({ categoryId }: { categoryId: string }) {
  const language = useLanguage();
  const lookAlikes = LOOK_ALIKES[categoryId];
  if (!lookAlikes) return null;
  return (
    <View style={layout.wrap}>
      {lookAlikes.map(({ id, question }) => (
        <Button
          key={id}
          grow
          mode="tinted"
          tone="warning"
          icon={adviceLook(id).icon}
          label={question[language]}
          onPress={() => router.navigate(`/advice/${id}`)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 } });
