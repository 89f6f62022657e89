import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {AppText} from './AppText';

/** A note that an evaluator wrote, optionally after its `heading`. Renders nothing for an empty `note`. */
export function NoteText({heading, note}) {
  const styles = useStyles(createStyles);
  if (!note) {
    return null;
  }
  return (
    <View style={styles.box}>
      <AppText variant="caption" selectable>
        {heading ? <AppText variant="captionStrong">{`${heading}: `}</AppText> : null}
        {note}
      </AppText>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    box: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.input,
    },
  });
}
