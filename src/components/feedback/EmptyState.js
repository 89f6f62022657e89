import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {Button} from '../buttons/Button';
import {LinkButton} from '../buttons/LinkButton';
import {Illustration} from '../illustrations/Illustration';
import {Column} from '../layout/Column';
import {CenteredMessage} from './CenteredMessage';

const MIN_BUTTON_WIDTH = 160;

/** Fills a screen or an empty list. `action` and `secondaryAction` are `{label, onPress}`. */
export function EmptyState({illustration, title, message, action, secondaryAction}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <CenteredMessage graphic={<Illustration name={illustration} />} title={title} message={message} />
      <Column gap="xs" align="center">
        {action && (
          <View style={styles.button}>
            <Button {...action} />
          </View>
        )}
        {secondaryAction && <LinkButton {...secondaryAction} />}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  button: {minWidth: MIN_BUTTON_WIDTH},
});
