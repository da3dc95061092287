import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

type Props<Item> = Omit<FlatListProps<Item>, 'keyExtractor'> & { ref?: Ref<FlatList<Item>> };

/** Rows that change order are redrawn where they stand, which keeps the list's measurements true. */
const byPlace = (_: unknown, index: number): string => String(index);

/** Holds little more than the rows in view, so that a change to 300 rows paints as quickly as one to 15. */
export const List = <Item,>(props: Props<Item>): ReactElement => (
  <FlatList
    keyExtractor={byPlace}
    initialNumToRender={10}
    maxToRenderPerBatch={10}
    windowSize={3}
    keyboardShouldPersistTaps="handled"
    // Clipping takes the focus from an input on Android.
    removeClippedSubviews={false}
    {...props}
  />
);
