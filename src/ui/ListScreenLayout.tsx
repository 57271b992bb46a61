import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenFrame, type ScreenFrameProps, ScreenTitle, useContentPadding } from "./ScreenFrame";
import { SPACING } from "./tokens";

/** FlashList's default keeps the visible rows in position, which hides a row inserted at the top. */
const CONTENT_POSITION = { disabled: true };

interface ListScreenLayoutProps<Row>
  extends
    ScreenFrameProps,
    Pick<FlashListProps<Row>, "data" | "renderItem" | "keyExtractor" | "getItemType"> {
  /** Scrolls with the list, between the title and the first row. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
}

/** ScreenLayout for a list of any length. */
export function ListScreenLayout<Row>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  listHeader,
  listFooter,
  ...frameProps
}: ListScreenLayoutProps<Row>): ReactNode {
  const contentPadding = useContentPadding(frameProps);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        ref={listRef}
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle {...frameProps} />
            {listHeader}
          </View>
        }
        ListFooterComponent={listFooter ? <View style={styles.footer}>{listFooter}</View> : null}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.lg },
});
