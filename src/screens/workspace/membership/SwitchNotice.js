import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../../components/feedback/Notice';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {useDisconnectWarning} from '../useDisconnectWarning';

/** Warns that connecting to another workspace disconnects the current one, if there is one. */
export function SwitchNotice() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const disconnectWarning = useDisconnectWarning();
  return (
    workspace && (
      <Notice
        tone="warning"
        title={t('account.switch.warning', {name: workspace.name})}
        message={disconnectWarning}
      />
    )
  );
}
