import {useTranslation} from 'react-i18next';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabScreen} from '../../components/layout/TabScreen';
import {AccountSection} from '../workspace/overview/AccountSection';
import {WorkspaceSection} from '../workspace/overview/WorkspaceSection';
import {FilesSection} from './FilesSection';

export function ShareScreen() {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Share')}>
      <ScreenScrollView gap="lg">
        <WorkspaceSection />
        <FilesSection />
        <AccountSection />
      </ScreenScrollView>
    </TabScreen>
  );
}
