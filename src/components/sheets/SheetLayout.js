import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {ButtonRow} from '../buttons/ButtonRow';
import {SheetHeader} from './SheetHeader';

/** The content of a sheet: an optional `title` with Close, scrolling `children`, and fixed `buttons`. */
export function SheetLayout({title, buttons, children}) {
  const styles = useStyles(createStyles);
  return (
    <>
      {title && <SheetHeader title={title} />}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {buttons && (
        <View style={styles.buttons}>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      )}
    </>
  );
}

function createStyles({gutter}) {
  const padding = {paddingHorizontal: gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.lg};
  return StyleSheet.create({
    content: {...padding, gap: SPACING.lg},
    buttons: padding,
  });
}
