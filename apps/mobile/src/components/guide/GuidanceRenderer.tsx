import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text as InlineText, View } from "react-native";
import { Renderer } from "react-native-marked";
import { openLink } from "../../lib/links";
import { FONTS } from "../../lib/theme";
import { layout } from "../layout";
import { Heading, Text } from "../Text";
import { Bullets, NeverBox, Steps, type Marker } from "./Lists";

/** Draws a numbered list as steps and a quotation as the "never" box. */
export class GuidanceRenderer extends Renderer {
  private marker: Marker = "dot";

  /** Bullets under one of these headings get its marker. */
  constructor(private markerByHeading: Map<ReactNode, Marker>) {
    super();
  }

  heading(text: ReactNode) {
    this.marker = this.markerByHeading.get(text) ?? "dot";
    return (
      <Heading key={this.getKey()} style={styles.heading}>
        {text}
      </Heading>
    );
  }

  paragraph(children: ReactNode[]) {
    return (
      <View key={this.getKey()} style={layout.stack}>
        {children}
      </View>
    );
  }

  listItem(children: ReactNode[]) {
    return this.paragraph(children);
  }

  list(ordered: boolean, items: ReactNode[]) {
    const key = this.getKey();
    return ordered ? (
      <Steps key={key} items={items} />
    ) : (
      <Bullets key={key} items={items} marker={this.marker} />
    );
  }

  blockquote(children: ReactNode[]) {
    return <NeverBox key={this.getKey()}>{children}</NeverBox>;
  }

  text(text: ReactNode) {
    const key = this.getKey();
    return typeof text === "string" ? (
      <Fragment key={key}>{text}</Fragment>
    ) : (
      <Text key={key} variant="bodyLarge">
        {text}
      </Text>
    );
  }

  html(text: ReactNode) {
    return this.text([text]);
  }

  strong(text: ReactNode) {
    return (
      <InlineText key={this.getKey()} style={styles.strong}>
        {text}
      </InlineText>
    );
  }

  em(text: ReactNode) {
    return this.strong(text);
  }

  link(text: ReactNode, href: string) {
    return (
      <Text
        key={this.getKey()}
        role="link"
        variant="bodyLarge"
        tone="brand"
        strong
        style={styles.link}
        onPress={() => openLink(href)}
      >
        {text}
      </Text>
    );
  }

  // Guidance must work offline, and must not tell another site who reads it.
  image() {
    return null;
  }

  linkImage() {
    return null;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: 12 },
  strong: { fontFamily: FONTS.bold },
  link: { textDecorationLine: "underline" },
});
