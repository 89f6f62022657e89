import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TopTabs} from '../../components/headers/TopTabs';
import {TabScreen} from '../../components/layout/TabScreen';
import {FacetList} from './facets/FacetList';
import {PositionList} from './positions/PositionList';

export function ProfilerScreen() {
  const {t} = useTranslation();
  const [selectedTab, setSelectedTab] = useState('positions');
  const tabs = [
    {value: 'positions', label: t('profiler.positions.title')},
    {value: 'facets', label: t('profiler.facets.title')},
  ];
  return (
    <TabScreen
      title={t('common.tabs.Profiler')}
      headerContent={<TopTabs tabs={tabs} value={selectedTab} onChange={setSelectedTab} />}
    >
      {selectedTab === 'positions' ? <PositionList /> : <FacetList />}
    </TabScreen>
  );
}
