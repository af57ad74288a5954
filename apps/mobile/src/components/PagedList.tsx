import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pages } from "../hooks/use-private-query";
import { Button } from "./Button";
import { Loaded } from "./Loaded";

type PagedListProps<T extends { cursor: number }> = {
  pages: Pages<T>;
  empty: ReactNode;
  children: (items: T[]) => ReactNode;
};

export function PagedList<T extends { cursor: number }>({
  pages,
  empty,
  children,
}: PagedListProps<T>) {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={pages}>{(items) => (items.length > 0 ? children(items) : empty)}</Loaded>
      {pages.hasNextPage && (
        <Button
          mode="tinted"
          label={t("common.showMore")}
          busy={pages.isFetchingNextPage}
          onPress={() => pages.fetchNextPage()}
        />
      )}
    </>
  );
}
