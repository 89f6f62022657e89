import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';
import {SectionHeader} from '../headers/SectionHeader';

/** With `onPress` the card is a Touchable and takes its props. `action` is shown beside `title`. */
export function Card({title, action, isSelected = false, style, children, ...containerProps}) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps} style={[styles.card, isSelected && styles.selectedCard, style]}>
      {title && <SectionHeader title={title} action={action} />}
      {children}
    </Container>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: gutter,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    selectedCard: {borderColor: colors.primaryText, backgroundColor: colors.primaryTint},
  });
}
