import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {StorageBanner} from '../feedback/StorageBanner';
import {Header} from '../headers/Header';

/** The frame of every screen. `headerProps` go to Header, and `headerContent` is fixed under it. */
export function Screen({background = 'canvas', headerContent, footer, children, ...headerProps}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors[background],
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Edge-to-edge Android ignores `adjustResize`, so both platforms need `padding`.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frameStyle]}>
      <Header hasBorder={background === 'canvas'} {...headerProps} />
      {headerContent}
      <StorageBanner />
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
