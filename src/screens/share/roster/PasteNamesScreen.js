import {readPastedTables} from '@facetwise/domain/roster/rosterTables.js';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {TextField} from '../../../components/inputs/TextField';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {CONTROL_HEIGHT} from '../../../constants/sizes';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {ROUTES} from '../../../navigation/routeNames';
import {useFileTask} from '../tasks/useFileTask';

export function PasteNamesScreen({navigation}) {
  const {t} = useTranslation();
  const {errorMessage, runTask} = useFileTask();
  const [text, setText] = useState('');
  const isFocused = useIsFocused();
  const isEmpty = text.trim() === '';
  // A finished import closes this screen from the preview above it, which must not ask.
  useUnsavedChangesGuard(isFocused && !isEmpty);

  function openPreview() {
    runTask(() => navigation.navigate(ROUTES.ROSTER_IMPORT, {tables: readPastedTables(text)}), 'readFailed');
  }

  return (
    <Screen title={t('roster.paste.title')} background="surface">
      <ScreenScrollView>
        <TextField
          label={t('roster.paste.label')}
          placeholder={t('roster.paste.placeholder')}
          hint={t('roster.paste.hint')}
          error={errorMessage}
          multiline
          scrollEnabled
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </ScreenScrollView>
      <Footer hint={isEmpty && t('roster.paste.emptyHint')}>
        <Button label={t('common.continue')} isDisabled={isEmpty} onPress={openPreview} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {height: 4 * CONTROL_HEIGHT},
});
