import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Mascot } from '@/design-system';

const backCover = {
  width: 130,
  height: 140,
  body: `<g>
    <rect x="10" y="6" width="104" height="130" rx="10" fill="#5B9DF0"/>
    <path d="M102 6h2a10 10 0 0 1 10 10v110a10 10 0 0 1-10 10h-2z" fill="#3F7FD3"/>
    <path d="M26 28h52M26 42h62M26 56h36" stroke="#D9EBFF" stroke-width="6" stroke-linecap="round"/>
    <rect x="32" y="82" width="58" height="38" rx="4" fill="#fff"/>
    <path d="M39 89v24m9-24v24m13-24v24m9-24v24m13-24v24" stroke="#1A1713" stroke-width="2"/>
    <path d="M43.5 89v24m11-24v24m11-24v24m11-24v24" stroke="#1A1713" stroke-width="3.5"/>
    <path d="M24 88v-8a6 6 0 0 1 6-6h8m46 0h8a6 6 0 0 1 6 6v8m0 26v8a6 6 0 0 1-6 6h-8m-46 0h-8a6 6 0 0 1-6-6v-8"
      stroke="#FFB224" stroke-width="5" stroke-linecap="round" fill="none"/>
  </g>`,
};

/** The mascot beside a back cover whose barcode is framed. */
export function BackCoverIllustration(): ReactNode {
  return (
    <View style={styles.row}>
      <Mascot size={96} />
      <Icon source={backCover} size={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
