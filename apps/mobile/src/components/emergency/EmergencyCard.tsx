import { EMERGENCIES, type EmergencyId, type Phone } from "@ondeixo/guide";
import { formatPhone } from "@ondeixo/rules";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../hooks/use-language";
import { dial } from "../../lib/links";
import { Button } from "../Button";
import { Card, RowsCard } from "../Card";
import { Steps } from "../guide/Lists";
import { IconDisc } from "../Icon";
import { layout } from "../layout";
import { Row } from "../Row";
import { Heading, Text } from "../Text";

const isRescue = ({ digits }: Phone) => digits === "192" || digits === "193";

export const EmergencyCard = memo(function EmergencyCard({ id }: { id: EmergencyId }) {
  const language = useLanguage();
  const { title, steps, phones } = EMERGENCIES[id];
  const helplines = phones.filter((phone) => !isRescue(phone));

  return (
    <Card tone="danger" role="alert" testID="emergency" style={styles.card}>
      <View style={styles.title}>
        <IconDisc raised name="siren" tone="danger" />
        <Heading tone="danger" style={layout.fill}>
          {title[language]}
        </Heading>
      </View>
      <View style={layout.wrap}>
        {phones.filter(isRescue).map(({ digits, name }) => (
          <Button
            key={digits}
            grow
            tone="danger"
            icon="phone"
            label={`${digits} ${name[language]}`}
            onPress={() => dial(digits)}
            style={styles.dial}
          />
        ))}
      </View>
      <Steps
        tone="danger"
        items={steps[language].map((step) => (
          <Text key={step} variant="bodyLarge">
            {step}
          </Text>
        ))}
      />
      {helplines.length > 0 && (
        <RowsCard>
          {helplines.map(({ digits, name }) => (
            <Row
              key={digits}
              icon="phone"
              tone="danger"
              title={formatPhone(digits)}
              detail={name[language]}
              onPress={() => dial(digits)}
            />
          ))}
        </RowsCard>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 8, borderRadius: 24 },
  title: { flexDirection: "row", alignItems: "center", gap: 12, padding: 4 },
  dial: { paddingHorizontal: 8 },
});
