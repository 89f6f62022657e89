import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export function FieldError({message}) {
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle-outline" size={18} color="errorText" />
      <AppText variant="control" color="errorText" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: {flexShrink: 1},
});
