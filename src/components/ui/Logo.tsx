import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from './Illustration';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return (
    <Illustration
      name="logo"
      width={size}
      style={[styles.clipped, { borderRadius: size / 4 }]}
    />
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
