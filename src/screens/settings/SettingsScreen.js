import {LANGUAGES} from '@facetwise/domain/languages.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Mark from '../../assets/mark.svg';
import {IconDisc} from '../../components/cards/IconDisc';
import {Notice} from '../../components/feedback/Notice';
import {SectionHeader} from '../../components/headers/SectionHeader';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {ListRow} from '../../components/lists/ListRow';
import {RowGroup} from '../../components/lists/RowGroup';
import {UserNameSheet} from '../../components/sheets/UserNameSheet';
import {DISC_SIZE} from '../../constants/sizes';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {usePlatform} from '../../hooks/usePlatform';
import {selectSettings} from '../../redux/selectors/settingsSelectors';
import {ChoiceSettingRow} from './ChoiceSettingRow';

export function SettingsScreen() {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const {appVersion, buildNumber} = usePlatform().deviceInfo;
  const {userName} = useSelector(selectSettings);

  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="account-outline" accent="blue" />}
            title={t('settings.userName.title')}
            subtitle={userName || t('settings.userName.notSet')}
            hasChevron
            onPress={() => openSheet(<UserNameSheet />)}
          />
          <ChoiceSettingRow
            settingName="language"
            values={['system', ...LANGUAGES]}
            icon="translate"
            accent="green"
          />
          <ChoiceSettingRow
            settingName="appearance"
            values={['system', 'light', 'dark']}
            icon="theme-light-dark"
            accent="purple"
          />
        </RowGroup>
        <SectionHeader title={t('settings.about')} />
        <RowGroup>
          <ListRow
            leading={<Mark width={DISC_SIZE} height={DISC_SIZE} />}
            title={t('common.appName')}
            subtitle={t('settings.version', {appVersion, buildNumber})}
          />
        </RowGroup>
        <Notice
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          message={t('settings.privacy.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
