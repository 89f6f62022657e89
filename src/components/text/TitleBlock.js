import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Caption} from './Caption';

/** A title over an optional subtitle and `children`, filling the free width of a Row. */
export function TitleBlock({title, subtitle, titleVariant = 'heading', titleColor, maxLineCount, children}) {
  return (
    <View style={styles.block}>
      <AppText variant={titleVariant} color={titleColor} numberOfLines={maxLineCount}>
        {title}
      </AppText>
      {subtitle ? <Caption numberOfLines={maxLineCount}>{subtitle}</Caption> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {flex: 1},
});
