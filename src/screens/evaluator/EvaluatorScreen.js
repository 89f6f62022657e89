import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KindTabs} from '../../components/headers/KindTabs';
import {TabScreen} from '../../components/layout/TabScreen';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {selectPersonKinds} from '../../redux/selectors/personSelectors';
import {NoPeopleState} from './people/NoPeopleState';
import {PeopleList} from './people/PeopleList';

export function EvaluatorScreen() {
  const {t} = useTranslation();
  const personKinds = useFocusedSelector(selectPersonKinds);
  const [kind, setKind] = useState(null);
  const hasPeople = personKinds.size > 0;
  const hasPeopleOfKind = kind === null ? hasPeople : personKinds.has(kind);
  return (
    <TabScreen
      title={t('common.tabs.Evaluator')}
      headerContent={hasPeople && <KindTabs kind={kind} onChange={setKind} />}
    >
      {hasPeopleOfKind ? (
        <PeopleList kind={kind} onClearKind={() => setKind(null)} />
      ) : (
        <NoPeopleState kind={hasPeople ? kind : null} />
      )}
    </TabScreen>
  );
}
