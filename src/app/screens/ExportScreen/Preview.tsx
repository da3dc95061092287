import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';
import { GUTTER, RADIUS } from '../../styles/metrics';
import { TYPE_SIZES } from '../../styles/type';
import { previewRows } from './previewRows';

/** The header scrolls with the text, to leave it room on a small phone. */
type Props = { text: string; header: ReactElement };

export const Preview = ({ text, header }: Props): ReactElement => {
  const rows = useMemo(() => previewRows(text), [text]);
  const paper = [styles.paper, { backgroundColor: useTheme().soft }];

  return (
    <List
      data={rows}
      ListHeaderComponent={
        <>
          {header}
          <View style={[paper, styles.top]} />
        </>
      }
      renderItem={({ item }) => (
        <Text testID="preview-row" style={[paper, styles.row]}>
          {item}
        </Text>
      )}
      ListFooterComponent={<View style={[paper, styles.bottom]} />}
    />
  );
};

const INSET = 12;

const styles = StyleSheet.create({
  paper: { marginHorizontal: GUTTER },
  top: { height: INSET, marginTop: 16, borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control },
  row: { minHeight: TYPE_SIZES.body.lineHeight, paddingHorizontal: 16, paddingVertical: 3 },
  bottom: {
    height: INSET,
    marginBottom: 16,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
