import { GROUPS, type CategoryContent, type Group } from "@ondeixo/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../Section";

export const HAZARDOUS_FIRST: Group[] = ["hazardous", "recyclable", "donation", "other"];

type CategoryGroupsProps<T> = {
  categories: T[];
  order?: readonly Group[];
  children: (members: T[]) => ReactNode;
};

/** A titled section for each group that has categories. */
export function CategoryGroups<T extends CategoryContent>({
  categories,
  order = GROUPS,
  children,
}: CategoryGroupsProps<T>) {
  const { t } = useTranslation();
  return order.map((group) => {
    const members = categories.filter((category) => category.group === group);
    if (members.length === 0) return null;
    return (
      <Section key={group} title={t(`home.groups.${group}`)}>
        {children(members)}
      </Section>
    );
  });
}
