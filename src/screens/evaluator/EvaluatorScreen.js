import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KindTabs} from '../../components/headers/KindTabs';
import {TabScreen} from '../../components/layout/TabScreen';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {selectPersonCount} from '../../redux/selectors/personSelectors';
import {NoPeopleState} from './people/NoPeopleState';
import {PeopleList} from './people/PeopleList';

export function EvaluatorScreen() {
  const {t} = useTranslation();
  const hasPeople = useFocusedSelector(selectPersonCount) > 0;
  const [kind, setKind] = useState(null);
  return (
    <TabScreen
      title={t('common.tabs.Evaluator')}
      headerContent={hasPeople && <KindTabs kind={kind} onChange={setKind} />}
    >
      {hasPeople ? <PeopleList kind={kind} onClearKind={() => setKind(null)} /> : <NoPeopleState />}
    </TabScreen>
  );
}
