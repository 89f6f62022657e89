import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {useTheme} from '../../hooks/useTheme';
import {IconDisc} from '../cards/IconDisc';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

const TOAST_CONFIG = {
  success: ({text1}) => <ToastMessage icon="check" accent="green" message={text1} />,
  error: ({text1}) => <ToastMessage icon="exclamation-thick" accent="pink" message={text1} />,
};

function ToastMessage({icon, accent, message}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row style={[styles.toast, {borderColor: colors[accent], backgroundColor: colors[`${accent}Tint`]}]}>
      <IconDisc icon={icon} accent={accent} size={28} />
      <AppText variant="label" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

/** Renders the messages of showToast. They cover the header, so touches pass through them. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Toast config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + SPACING.xs} />
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    overlay: {pointerEvents: 'none'},
    toast: {
      pointerEvents: 'none',
      alignSelf: 'stretch',
      minHeight: CONTROL_HEIGHT,
      marginHorizontal: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderRadius: RADIUS.card,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    message: {flexShrink: 1},
  });
}
