import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {Column} from '../layout/Column';
import {AppText} from '../text/AppText';

/** A `graphic` (an IconDisc or an Illustration) over a title and a sentence. */
export function CenteredMessage({graphic, title, titleVariant = 'title', message}) {
  return (
    <Column gap="sm">
      {graphic && <View style={styles.graphic}>{graphic}</View>}
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" selectable style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  graphic: {alignItems: 'center', marginBottom: SPACING.sm},
  message: {paddingHorizontal: SPACING.sm},
});
