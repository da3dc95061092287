import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

type SearchScroll<Item> = {
  listProps: Pick<FlatListProps<Item>, 'onLayout' | 'contentContainerStyle'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  onSearchLayout: (event: LayoutChangeEvent) => void;
  onSearchFocus: () => void;
};

/**
 * Lifts the search to the top when it is tapped, so that its results show above the keyboard, and keeps the list
 * tall enough to stay there however few they are. Each new round starts from the top again.
 */
export const useSearchScroll = <Item>(round: number): SearchScroll<Item> => {
  const list = useRef<FlatList<Item>>(null);
  const measured = useRef({ searchTop: 0, listHeight: 0 });
  const [lifted, setLifted] = useState<(typeof measured.current & { round: number }) | null>(null);
  const lift = lifted?.round === round ? lifted : null;

  useEffect(() => {
    if (lift || round > 0) list.current?.scrollToOffset({ offset: lift?.searchTop ?? 0, animated: false });
  }, [round, lift]);

  return {
    listProps: {
      ref: list,
      onLayout: ({ nativeEvent }) => (measured.current.listHeight = nativeEvent.layout.height),
      contentContainerStyle: lift && { minHeight: lift.searchTop + lift.listHeight },
    },
    onSearchLayout: ({ nativeEvent }) => (measured.current.searchTop = nativeEvent.layout.y),
    onSearchFocus: () => setLifted({ ...measured.current, round }),
  };
};
