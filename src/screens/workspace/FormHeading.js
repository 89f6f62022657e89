import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconDisc} from '../../components/cards/IconDisc';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {SPACING} from '../../constants/sizes';

const HEADING_DISC_SIZE = 80;
// In a shorter window the icon would push the field under the keyboard.
const MIN_HEIGHT_WITH_ICON = 840;

/** The centred top of a sign-in or workspace form. */
export function FormHeading({icon, title, message}) {
  const {height, fontScale} = useWindowDimensions();
  if (height / fontScale < MIN_HEIGHT_WITH_ICON) {
    return <CenteredMessage title={title} message={message} />;
  }
  return (
    <View style={styles.heading}>
      <CenteredMessage
        graphic={<IconDisc icon={icon} size={HEADING_DISC_SIZE} />}
        title={title}
        titleVariant="headline"
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg},
});
