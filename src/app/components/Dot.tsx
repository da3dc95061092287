import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { colour: string };

export const Dot = ({ colour }: Props): ReactElement => <View style={[styles.dot, { backgroundColor: colour }]} />;

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
