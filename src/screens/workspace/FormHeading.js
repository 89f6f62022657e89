import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/cards/IconDisc';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';

const HEADING_DISC_SIZE = 80;

/** The centred top of a sign-in or workspace form. A compact layout omits the icon to leave room for the keyboard. */
export function FormHeading({icon, title, message}) {
  const {isCompact} = useTheme();
  return (
    <View style={!isCompact && styles.heading}>
      <CenteredMessage
        graphic={!isCompact && <IconDisc icon={icon} size={HEADING_DISC_SIZE} />}
        title={title}
        titleVariant={isCompact ? 'title' : 'headline'}
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg},
});
