import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';

const NOTCH = 20;
const DASH = 2;

/** The tear line across a ticket. It takes no height, and the ticket clips its notches. */
export function Perforation(): ReactElement {
  const { ground } = useColors();
  return (
    <View style={styles.line}>
      <View style={[styles.notch, { backgroundColor: ground }]} />
      {/* Dashes are drawn reliably only around a whole box, so this shows one edge of one. */}
      <View style={styles.window}>
        <View style={[styles.dashedBox, { borderColor: ground }]} />
      </View>
      <View style={[styles.notch, { backgroundColor: ground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: NOTCH,
    margin: -NOTCH / 2,
  },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2 },
  window: { flex: 1, height: DASH * 2, overflow: 'hidden' },
  dashedBox: { height: NOTCH, borderWidth: DASH * 2, borderStyle: 'dashed' },
});
