import { StyleSheet } from 'react-native';

import { GUTTER } from './metrics';
import { Text } from './Text';

export function ScreenTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
