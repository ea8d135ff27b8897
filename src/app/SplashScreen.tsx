import { StatusBar, StyleSheet } from 'react-native';

import { Logo } from '@components/illustrations';
import { Gradient } from '@components/ui';

export function SplashScreen() {
  return (
    <Gradient name="brand" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo size={128} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
